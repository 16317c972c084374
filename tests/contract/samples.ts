import { randomUUID } from 'node:crypto';

const DATE = '2026-03-02';
const STAMP = `${DATE}T07:00:00.000Z`;

export const weighIn = ({ date = DATE, ...changes } = {}) => ({
  id: date,
  date,
  weightKg: 82.4,
  note: '',
  createdAt: STAMP,
  updatedAt: STAMP,
  ...changes,
});

export const drink = (changes = {}) => ({
  id: randomUUID(),
  date: DATE,
  at: STAMP,
  iconId: 'tea',
  volumeMl: 330,
  updatedAt: STAMP,
  ...changes,
});
