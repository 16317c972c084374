import { POUNDS_PER_STONE } from '../units/stones';
import type { Mass } from './masses';
import { fold } from './text';
import type { Answers, Questions, StonesPoint } from './types';

type WrittenMass = Mass & {
  written: string;
  /** The heading names pounds too, so a large fraction may be a slip. */
  underPounds?: boolean;
};

type Pointed = { stones: number; fraction: number };

/** The two sides of the point in "12.10". Undefined where both readings give one weight. */
function pointed(
  { unit, written }: WrittenMass,
  answers: Answers,
): Pointed | undefined {
  if ((unit ?? answers.unit) !== 'st') return undefined;
  const [, stones, fraction] = /^(\d+)[.,](\d+)/.exec(fold(written)) ?? [];
  return Number(fraction) > 0
    ? { stones: Number(stones), fraction: Number(fraction) }
    : undefined;
}

/** What a point in stones means, or the question to ask. Only a fraction above 13 settles it. */
export function stonesVerdict(
  masses: readonly WrittenMass[],
  answers: Answers,
): StonesPoint | NonNullable<Questions['stones']> {
  let question: Questions['stones'];
  for (const mass of masses) {
    const parts = pointed(mass, answers);
    if (parts && parts.fraction >= POUNDS_PER_STONE && !mass.underPounds)
      return 'decimal';
    if (parts && (!question || question.pounds >= POUNDS_PER_STONE))
      question = {
        example: mass.written.trim(),
        stones: parts.stones,
        pounds: parts.fraction,
        decimalPounds: (mass.amount - parts.stones) * POUNDS_PER_STONE,
      };
  }
  return answers.stones ?? question ?? 'decimal';
}

/** The weight with the answers applied. Undefined if its pounds would make a whole stone. */
export function answeredMass(
  mass: WrittenMass,
  answers: Answers,
): Mass | undefined {
  const parts = answers.stones === 'pounds' && pointed(mass, answers);
  if (!parts) return { amount: mass.amount, unit: mass.unit ?? answers.unit };
  return parts.fraction < POUNDS_PER_STONE
    ? { amount: parts.stones * POUNDS_PER_STONE + parts.fraction, unit: 'lb' }
    : undefined;
}

/** Whether stones and pounds read "12.1", which is also how a number cell holds 12.10. */
export function endsInOnePound(mass: WrittenMass, answers: Answers): boolean {
  return (
    answers.stones === 'pounds' &&
    Boolean(pointed(mass, answers)) &&
    /\.1$/.test(mass.written)
  );
}
