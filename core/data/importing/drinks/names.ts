import type { DrinkKey } from '../../../models/drinks';
import { fold, wordsOf } from '../text';

/** The first that matches counts, so "sparkling water" and "café con leche" come before water and milk. */
const NAMES: Record<DrinkKey, string> = {
  sparkling:
    'sparkling seltzer carbonated sprudel sprudelwasser mineralwasser congas',
  sports: 'sports sport isotonic isodrink sportgetränk isotónica',
  energy: 'energy energydrink energética',
  smoothie: 'smoothie shake milkshake batido licuado',
  cocoa: 'cocoa chocolate kakao schokolade cacao',
  coffee: 'coffee espresso cappuccino latte americano kaffee milchkaffee café',
  tea: 'tea chai tee eistee kräutertee früchtetee grüntee schwarztee té infusión',
  juice: 'juice saft apfelsaft orangensaft schorle apfelschorle jugo zumo',
  soda: 'soda cola lemonade softdrink limo limonade refresco gaseosa limonada',
  soup: 'soup broth suppe brühe sopa caldo',
  beer: 'beer bier cerveza',
  wine: 'wine wein rotwein weißwein vino',
  milk: 'milk milch leche',
  water:
    'water wasser leitungswasser agua hkquantitytypeidentifierdietarywater',
};

const WORDS = Object.entries(NAMES).map(
  ([drink, list]) => [drink as DrinkKey, wordsOf(list)] as const,
);

/** Which of the fourteen a name means, in English, German or Spanish. */
export default function drinkNamed(name: string): DrinkKey | undefined {
  const words = fold(name).split(/[^a-zß]+/);
  const pairs = words.map((word, at) => word + (words[at + 1] ?? ''));
  return WORDS.find(([, known]) =>
    known.some(word => words.includes(word) || pairs.includes(word)),
  )?.[0];
}
