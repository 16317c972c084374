import type { GlyphName } from '../../components/icons/Glyph';
import type { CloudState } from '../../store/sync/selectors';
import { colors } from '../../styles/theme';

type Words = { short: string; long: string; glyph: GlyphName; color: string };

const CLOUD_WORDS: Record<CloudState, Words> = {
  saved: {
    short: 'Saved',
    long: 'All saved to the cloud',
    glyph: 'cloud-check-outline',
    color: colors.text.green,
  },
  fetching: {
    short: 'Fetching',
    long: 'Fetching your earlier entries',
    glyph: 'cloud-download-outline',
    color: colors.text.blue,
  },
  saving: {
    short: 'Saving',
    long: 'Saving to the cloud',
    glyph: 'cloud-upload-outline',
    color: colors.text.blue,
  },
  waiting: {
    short: 'Waiting',
    long: 'Changes are waiting for the cloud',
    glyph: 'cloud-clock-outline',
    color: colors.text.orange,
  },
  offline: {
    short: 'Offline',
    long: 'Offline, with nothing waiting',
    glyph: 'cloud-off-outline',
    color: colors.text.muted,
  },
  unavailable: {
    short: 'Unavailable',
    long: 'The server is unavailable. Nothing is waiting',
    glyph: 'server-network-off',
    color: colors.text.orange,
  },
  failed: {
    short: 'Failed',
    long: 'Something could not be synced',
    glyph: 'cloud-alert-outline',
    color: colors.text.red,
  },
};

export default CLOUD_WORDS;
