import { randomUUID } from 'node:crypto';
import { drinkOn } from '../support/drinks';
import { weighIn as weighInOn } from '../support/weighInLog';

const DATE = '2026-03-02';

export const weighIn = ({ date = DATE, ...changes } = {}) => ({
  ...weighInOn(date, 82.4),
  ...changes,
});

export const drink = (changes = {}) => ({
  ...drinkOn(DATE, 330),
  id: randomUUID(),
  ...changes,
});
