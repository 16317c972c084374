import type { DrinkKey } from '../../core/models/drinks';
import type { GlyphName } from '../icons/Glyph';

type Look = { glyph: GlyphName; color: string };

/** Each colour carries a white glyph at 3:1 or better. */
const DRINKS: Record<DrinkKey, Look> = {
  water: { glyph: 'cup-water', color: '#1A73E8' },
  sparkling: { glyph: 'chart-bubble', color: '#0097A7' },
  tea: { glyph: 'tea-outline', color: '#2E7D32' },
  coffee: { glyph: 'coffee', color: '#5D4037' },
  juice: { glyph: 'fruit-citrus', color: '#E65100' },
  milk: { glyph: 'cow', color: '#607D8B' },
  soda: { glyph: 'bottle-soda-classic', color: '#C62828' },
  smoothie: { glyph: 'blender', color: '#EC407A' },
  sports: { glyph: 'bottle-tonic', color: '#0D47A1' },
  energy: { glyph: 'lightning-bolt', color: '#7C4DFF' },
  cocoa: { glyph: 'kettle-steam', color: '#A1573A' },
  soup: { glyph: 'pot-steam', color: '#789500' },
  beer: { glyph: 'glass-mug-variant', color: '#B07800' },
  wine: { glyph: 'glass-wine', color: '#880E4F' },
};

export default DRINKS;
