import type english from '../en/common';
import type { Translation } from '../translation';

export default {
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  retry: 'Wiederholen',
  save: 'Speichern',
  tryAgain: 'Erneut versuchen',
  undo: 'Rückgängig',
  earlierToasts_one: '{{count}} weitere',
  earlierToasts_other: '{{count}} weitere',
  today: 'Heute',
  yesterday: 'Gestern',
} satisfies Translation<typeof english>;
