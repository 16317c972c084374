import { useTranslation } from 'react-i18next';
import { defaultNameOf, sizesOf } from '../../core/data/water/sizes';
import type { DrinkKey, DrinkSize } from '../../core/models/drinks';
import { useAppSelector } from '../../store/hooks';
import { selectSizeSources } from '../../store/water/selectors';

/** A drink's sizes, smallest first, with the defaults named in the language in use. */
export default function useSizes(drink: DrinkKey): DrinkSize[] {
  const { t } = useTranslation();
  return sizesOf(useAppSelector(selectSizeSources)(drink)).map(size => {
    const name = defaultNameOf(drink, size);
    return name ? { ...size, label: t(`water.defaultSizes.${name}`) } : size;
  });
}
