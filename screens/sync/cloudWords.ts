import type { GlyphName } from '../../components/icons/Glyph';
import type { CloudState } from '../../store/sync/selectors';

type Words = {
  short: string;
  long: string;
  glyph: GlyphName;
  tone: 'green' | 'blue' | 'orange' | 'red' | 'muted';
};

const CLOUD_WORDS: Record<CloudState, Words> = {
  saved: {
    short: 'Saved',
    long: 'All saved to the cloud',
    glyph: 'cloud-check-outline',
    tone: 'green',
  },
  fetching: {
    short: 'Fetching',
    long: 'Fetching your earlier entries',
    glyph: 'cloud-download-outline',
    tone: 'blue',
  },
  saving: {
    short: 'Saving',
    long: 'Saving to the cloud',
    glyph: 'cloud-upload-outline',
    tone: 'blue',
  },
  waiting: {
    short: 'Waiting',
    long: 'Changes are waiting for the cloud',
    glyph: 'cloud-clock-outline',
    tone: 'orange',
  },
  offline: {
    short: 'Offline',
    long: 'Offline, with nothing waiting',
    glyph: 'cloud-off-outline',
    tone: 'muted',
  },
  unavailable: {
    short: 'Unavailable',
    long: 'The server is unavailable. Nothing is waiting',
    glyph: 'server-network-off',
    tone: 'orange',
  },
  failed: {
    short: 'Failed',
    long: 'Something could not be synced',
    glyph: 'cloud-alert-outline',
    tone: 'red',
  },
};

export default CLOUD_WORDS;
