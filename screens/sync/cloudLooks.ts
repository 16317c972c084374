import type { GlyphName } from '../../components/icons/Glyph';
import type { CloudState } from '../../store/sync/selectors';

type Look = {
  glyph: GlyphName;
  tone: 'green' | 'blue' | 'orange' | 'red' | 'muted';
};

const CLOUD_LOOKS: Record<CloudState, Look> = {
  saved: { glyph: 'cloud-check-outline', tone: 'green' },
  fetching: { glyph: 'cloud-download-outline', tone: 'blue' },
  saving: { glyph: 'cloud-upload-outline', tone: 'blue' },
  waiting: { glyph: 'cloud-clock-outline', tone: 'orange' },
  offline: { glyph: 'cloud-off-outline', tone: 'muted' },
  unavailable: { glyph: 'server-network-off', tone: 'orange' },
  failed: { glyph: 'cloud-alert-outline', tone: 'red' },
};

export default CLOUD_LOOKS;
