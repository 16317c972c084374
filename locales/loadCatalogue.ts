import type { Language } from '../core/models/locale';
import type { Catalogue } from './language';

const IMPORTS: Record<Language, () => Promise<{ default: Catalogue }>> = {
  en: () => import('./en'),
  de: () => import('./de'),
  es: () => import('./es'),
};

/** A browser fetches, and a phone evaluates, only the language that is asked for. */
export default async function loadCatalogue(
  language: Language,
): Promise<Catalogue> {
  return (await IMPORTS[language]()).default;
}
