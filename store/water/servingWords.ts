import type { TFunction } from 'i18next';
import type { Serving } from '../../core/data/water/drinkLog';
import type { Formats } from '../../utils/formats';

/** "Tea, 330 ml" */
export default function servingWords(
  serving: Serving,
  formats: Formats,
  t: TFunction,
): string {
  return `${t(`water.drinks.${serving.iconId}`)}, ${formats.volume(serving.volumeMl)}`;
}
