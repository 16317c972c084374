import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import type { GlyphName } from './glyphNames';

export type { GlyphName };

type Props = { name: GlyphName; color: string; size?: number };

/** Decoration only: whatever holds it carries the name. */
function Glyph({ name, color, size = 22 }: Props): ReactNode {
  return (
    <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />
  );
}

export default memo(Glyph);
