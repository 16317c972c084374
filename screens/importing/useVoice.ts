import { useTranslation } from 'react-i18next';
import useFormats from '../../context/useFormats';
import type { Voice } from '../../utils/importWords';

export default function useVoice(): Voice {
  const { t } = useTranslation();
  const { locale, inStones } = useFormats();
  return { t, decimal: locale.separators.decimal, inStones };
}
