import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import useFormats from '../../context/useFormats';
import { amountSchema, toFieldText } from '../../core/data/units/amounts';
import { shownRange } from '../../core/data/units/units';
import type { VolumeUnit } from '../../core/models/settings';

type VolumeField = {
  schema: z.ZodType<number, string>;
  initial: string;
  props: {
    unit: VolumeUnit;
    hint: string;
    inputMode: 'decimal';
    selectTextOnFocus: true;
  };
};

/** A field for millilitres in the person's unit. It keeps that unit, should a sync change the setting. */
export default function useVolumeField(
  range: { min: number; max: number },
  original?: number,
): VolumeField {
  const { t } = useTranslation();
  const formats = useFormats();
  const [field] = useState((): VolumeField => {
    const { volumeUnit: unit, locale } = formats;
    const { separators } = locale;
    const { min, max } = shownRange(range, unit);
    const bound = (value: number): string =>
      formats.number(value, Number(value % 1 > 0));
    return {
      schema: amountSchema({ unit, range, separators, original }),
      initial:
        original === undefined ? '' : toFieldText(original, unit, separators),
      props: {
        unit,
        hint: t('water.range', { least: bound(min), most: bound(max), unit }),
        inputMode: 'decimal',
        selectTextOnFocus: true,
      },
    };
  });
  return field;
}
