import i18next from 'i18next';
import type { Language } from '../core/models/locale';
import type english from './en';
import type { Translation } from './translation';

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Catalogue = Translation<typeof english>;

/** Makes `t` speak this language from now on. */
export async function speak(
  language: Language,
  catalogue: Catalogue,
): Promise<void> {
  if (!i18next.isInitialized) {
    // Nothing here is put into HTML, so people's text needs no escaping.
    await i18next.init({
      resources: {},
      fallbackLng: false,
      interpolation: { escapeValue: false },
    });
  }
  i18next.addResourceBundle(language, 'translation', catalogue);
  // A change renders every text again.
  if (i18next.language !== language) await i18next.changeLanguage(language);
}
