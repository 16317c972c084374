import type { ReactNode } from 'react';
import type { DrinkKey } from '../../core/models/drinks';
import GlyphCircle from '../icons/GlyphCircle';
import DRINKS from './drinks';

type Props = { drink: DrinkKey; size?: number };

export default function DrinkCircle({ drink, size }: Props): ReactNode {
  const { glyph, color } = DRINKS[drink];
  return <GlyphCircle name={glyph} color={color} size={size} />;
}
