import type english from '../en/accountImport';
import type { Translation } from '../translation';

export default {
  open: 'Export importieren',
  refusals: {
    laterFormat:
      'Diese Datei stammt aus einer neueren Version von Meal Reminder. Aktualisiere die App und importiere sie erneut.',
    damaged: 'Dieser Export ist beschädigt: „{{field}}“ ist nicht lesbar.',
  },
  found_one: '{{count}} Eintrag',
  found_other: '{{count}} Einträge',
  exported: 'Exportiert: {{date}}',
  inFile: 'In der Datei',
  kinds: { weighIn: 'Messungen', drinkLog: 'Getränke', schedule: 'Pläne' },
  standings: {
    fresh_one: '{{count}} neu',
    fresh_other: '{{count}} neu',
    identical_one: '{{count}} gleich',
    identical_other: '{{count}} gleich',
    different_one: '{{count}} abweichend',
    different_other: '{{count}} abweichend',
    deleted_one: '{{count}} hier gelöscht',
    deleted_other: '{{count}} hier gelöscht',
  },
  differs_one: '{{count}} Eintrag weicht von deinem ab.',
  differs_other: '{{count}} Einträge weichen von deinen ab.',
  whereDifferent: 'Bei Abweichungen',
  sides: { account: 'Meine behalten', file: 'Aus der Datei' },
  bringBack: 'Gelöschtes zurückholen',
  deleted_one:
    '{{count}} Eintrag der Datei wurde hier ganz oder teilweise gelöscht.',
  deleted_other:
    '{{count}} Einträge der Datei wurden hier ganz oder teilweise gelöscht.',
  switchedOff: {
    overlap:
      '„{{name}}“ wird ausgeschaltet übernommen, weil ein anderer Plan für denselben Tag gilt.',
    freeLimit:
      '„{{name}}“ wird ausgeschaltet übernommen, weil im kostenlosen Konto {{max}} Pläne zugleich aktiv sein können.',
  },
  incomplete:
    'Diese Datei entstand ohne vollständige Synchronisierung. Einträge anderer Geräte können fehlen.',
  laterTypes_one:
    '{{count}} Eintrag braucht eine neuere Version der App und wird ausgelassen. Aktualisiere sie und importiere die Datei erneut.',
  laterTypes_other:
    '{{count}} Einträge brauchen eine neuere Version der App und werden ausgelassen. Aktualisiere sie und importiere die Datei erneut.',
  invalid_one: '{{count}} Eintrag ist ungültig und wird nicht übernommen.',
  invalid_other:
    '{{count}} Einträge sind ungültig und werden nicht übernommen.',
  invalidMeal:
    'Ein Plan mit einer ungültigen Mahlzeit wird gar nicht übernommen.',
  leftOut: 'Nicht übernommen',
  place: 'Nr. {{place}} in der Datei',
  nothingNew: 'Dein Konto enthält das alles schon.',
  never: 'E-Mail-Adresse, Premium und Feedback werden nie importiert.',
  save_one: '{{count}} Eintrag importieren',
  save_other: '{{count}} Einträge importieren',
  imported: {
    all_one: '{{count}} Eintrag importiert.',
    all_other: '{{count}} Einträge importiert.',
    partly:
      'Einige Einträge sind vielleicht schon in deinem Konto. Importiere die Datei erneut, um den Rest zu holen.',
  },
  undone: {
    all_one: '{{count}} Eintrag ist wieder wie zuvor.',
    all_other: '{{count}} Einträge sind wieder wie zuvor.',
    partly: 'Einige importierte Einträge sind vielleicht noch in deinem Konto.',
  },
  changedMeanwhile_one:
    '{{count}} Eintrag wurde inzwischen geändert und bleibt, wie er ist.',
  changedMeanwhile_other:
    '{{count}} Einträge wurden inzwischen geändert und bleiben, wie sie sind.',
} satisfies Translation<typeof english>;
