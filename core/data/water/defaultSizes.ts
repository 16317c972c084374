import type { DrinkKey } from '../../models/drinks';

type DefaultSize = { label: string; ml: number; oz: number };

/** Each is round in both units. A size's place in its list is part of its id, so it never moves. */
const DEFAULT_SIZES: Record<DrinkKey, DefaultSize[]> = {
  water: [
    { label: 'Glass', ml: 250, oz: 8 },
    { label: 'Large glass', ml: 350, oz: 12 },
    { label: 'Bottle', ml: 500, oz: 16 },
  ],
  sparkling: [
    { label: 'Glass', ml: 250, oz: 8 },
    { label: 'Can', ml: 330, oz: 12 },
    { label: 'Bottle', ml: 500, oz: 16 },
  ],
  tea: [
    { label: 'Cup', ml: 250, oz: 8 },
    { label: 'Mug', ml: 350, oz: 12 },
  ],
  coffee: [
    { label: 'Espresso', ml: 30, oz: 1 },
    { label: 'Cup', ml: 250, oz: 8 },
    { label: 'Large', ml: 350, oz: 12 },
  ],
  juice: [
    { label: 'Small glass', ml: 150, oz: 5 },
    { label: 'Glass', ml: 250, oz: 8 },
  ],
  milk: [
    { label: 'Small glass', ml: 150, oz: 5 },
    { label: 'Glass', ml: 250, oz: 8 },
  ],
  soda: [
    { label: 'Glass', ml: 250, oz: 8 },
    { label: 'Can', ml: 330, oz: 12 },
    { label: 'Bottle', ml: 500, oz: 20 },
  ],
  smoothie: [
    { label: 'Small', ml: 250, oz: 8 },
    { label: 'Medium', ml: 350, oz: 12 },
    { label: 'Large', ml: 500, oz: 16 },
  ],
  sports: [
    { label: 'Bottle', ml: 500, oz: 20 },
    { label: 'Large bottle', ml: 750, oz: 28 },
  ],
  energy: [
    { label: 'Can', ml: 250, oz: 8 },
    { label: 'Large can', ml: 500, oz: 16 },
  ],
  cocoa: [
    { label: 'Cup', ml: 200, oz: 6 },
    { label: 'Mug', ml: 300, oz: 10 },
  ],
  soup: [
    { label: 'Cup', ml: 250, oz: 8 },
    { label: 'Bowl', ml: 400, oz: 14 },
  ],
  beer: [
    { label: 'Bottle', ml: 330, oz: 12 },
    { label: 'Large glass', ml: 500, oz: 16 },
  ],
  wine: [
    { label: 'Small glass', ml: 100, oz: 3 },
    { label: 'Glass', ml: 150, oz: 5 },
    { label: 'Large glass', ml: 250, oz: 8 },
  ],
};

export default DEFAULT_SIZES;
