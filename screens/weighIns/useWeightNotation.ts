import { useState } from 'react';
import useFormats from '../../context/useFormats';
import type { WeightNotation } from '../../core/data/weighIns/weighInForm';

/** The unit as the form opened. A change from another device must not turn typed kg into lb. */
export default function useWeightNotation(): WeightNotation {
  const { weightUnit, inStones, locale } = useFormats();
  return useState({
    unit: weightUnit,
    inStones,
    separators: locale.separators,
  })[0];
}
