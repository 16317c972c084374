import type { DrinkKey } from '../../core/models/drinks';
import type { GlyphName } from '../icons/Glyph';

type Look = { name: string; glyph: GlyphName; color: string };

/** Each colour carries a white glyph at 3:1 or better. */
const DRINKS: Record<DrinkKey, Look> = {
  water: { name: 'Water', glyph: 'cup-water', color: '#1A73E8' },
  sparkling: { name: 'Sparkling', glyph: 'chart-bubble', color: '#0097A7' },
  tea: { name: 'Tea', glyph: 'tea-outline', color: '#2E7D32' },
  coffee: { name: 'Coffee', glyph: 'coffee', color: '#5D4037' },
  juice: { name: 'Juice', glyph: 'fruit-citrus', color: '#E65100' },
  milk: { name: 'Milk', glyph: 'cow', color: '#607D8B' },
  soda: { name: 'Soda', glyph: 'bottle-soda-classic', color: '#C62828' },
  smoothie: { name: 'Smoothie', glyph: 'blender', color: '#EC407A' },
  sports: { name: 'Sports', glyph: 'bottle-tonic', color: '#0D47A1' },
  energy: { name: 'Energy', glyph: 'lightning-bolt', color: '#7C4DFF' },
  cocoa: { name: 'Cocoa', glyph: 'kettle-steam', color: '#A1573A' },
  soup: { name: 'Soup', glyph: 'pot-steam', color: '#789500' },
  beer: { name: 'Beer', glyph: 'glass-mug-variant', color: '#B07800' },
  wine: { name: 'Wine', glyph: 'glass-wine', color: '#880E4F' },
};

export default DRINKS;
