import type { DrinkKey } from '../../models/drinks';

/** What a default size is stored as, in every language. Stored sizes are known by these, so they never change. */
export const STORED_LABELS = {
  glass: 'Glass',
  smallGlass: 'Small glass',
  largeGlass: 'Large glass',
  wineGlass: 'Glass',
  smallWineGlass: 'Small glass',
  largeWineGlass: 'Large glass',
  bottle: 'Bottle',
  largeBottle: 'Large bottle',
  can: 'Can',
  largeCan: 'Large can',
  cup: 'Cup',
  mug: 'Mug',
  espresso: 'Espresso',
  bowl: 'Bowl',
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

export type DefaultName = keyof typeof STORED_LABELS;

type DefaultSize = { name: DefaultName; ml: number; oz: number };

/** Each is round in both units. A size's place in its list is part of its id, so it never moves. */
const DEFAULT_SIZES: Record<DrinkKey, DefaultSize[]> = {
  water: [
    { name: 'glass', ml: 250, oz: 8 },
    { name: 'largeGlass', ml: 350, oz: 12 },
    { name: 'bottle', ml: 500, oz: 16 },
  ],
  sparkling: [
    { name: 'glass', ml: 250, oz: 8 },
    { name: 'can', ml: 330, oz: 12 },
    { name: 'bottle', ml: 500, oz: 16 },
  ],
  tea: [
    { name: 'cup', ml: 250, oz: 8 },
    { name: 'mug', ml: 350, oz: 12 },
  ],
  coffee: [
    { name: 'espresso', ml: 30, oz: 1 },
    { name: 'cup', ml: 250, oz: 8 },
    { name: 'large', ml: 350, oz: 12 },
  ],
  juice: [
    { name: 'smallGlass', ml: 150, oz: 5 },
    { name: 'glass', ml: 250, oz: 8 },
  ],
  milk: [
    { name: 'smallGlass', ml: 150, oz: 5 },
    { name: 'glass', ml: 250, oz: 8 },
  ],
  soda: [
    { name: 'glass', ml: 250, oz: 8 },
    { name: 'can', ml: 330, oz: 12 },
    { name: 'bottle', ml: 500, oz: 20 },
  ],
  smoothie: [
    { name: 'small', ml: 250, oz: 8 },
    { name: 'medium', ml: 350, oz: 12 },
    { name: 'large', ml: 500, oz: 16 },
  ],
  sports: [
    { name: 'bottle', ml: 500, oz: 20 },
    { name: 'largeBottle', ml: 750, oz: 28 },
  ],
  energy: [
    { name: 'can', ml: 250, oz: 8 },
    { name: 'largeCan', ml: 500, oz: 16 },
  ],
  cocoa: [
    { name: 'cup', ml: 200, oz: 6 },
    { name: 'mug', ml: 300, oz: 10 },
  ],
  soup: [
    { name: 'cup', ml: 250, oz: 8 },
    { name: 'bowl', ml: 400, oz: 14 },
  ],
  beer: [
    { name: 'bottle', ml: 330, oz: 12 },
    { name: 'largeGlass', ml: 500, oz: 16 },
  ],
  wine: [
    { name: 'smallWineGlass', ml: 100, oz: 3 },
    { name: 'wineGlass', ml: 150, oz: 5 },
    { name: 'largeWineGlass', ml: 250, oz: 8 },
  ],
};

export default DEFAULT_SIZES;
