/**
 * Round values, at steps of 1, 2 or 5 times a power of ten, from at or below `low` to at or above
 * `high`. There are at most `most` of them, and at least two.
 */
export default function roundTicks(
  low: number,
  high: number,
  most = 6,
): number[] {
  const power = 10 ** Math.floor(Math.log10((high - low || 1) / most));
  const spans = [1, 2, 5, 10, 20, 50].map(factor => {
    const step = factor * power;
    const first = Math.floor(low / step + 1e-9);
    const count = Math.max(2, Math.ceil(high / step - 1e-9) - first + 1);
    return Array.from({ length: count }, (_, at) =>
      Number(((first + at) * step).toPrecision(12)),
    );
  });
  return spans.find(ticks => ticks.length <= most) ?? [low, high];
}
