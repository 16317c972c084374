function decimalSteps(span: number, most: number): number[] {
  const power = 10 ** Math.floor(Math.log10((span || 1) / most));
  return [1, 2, 5, 10, 20, 50].map(factor => factor * power);
}

/**
 * Round values, at the finest of `steps` that fits, from at or below `low` to at or above
 * `high`. There are at most `most` of them, and at least two.
 */
export default function roundTicks(
  low: number,
  high: number,
  most = 6,
  steps = decimalSteps(high - low, most),
): number[] {
  const spans = steps.map(step => {
    const first = Math.floor(low / step + 1e-9);
    const count = Math.max(2, Math.ceil(high / step - 1e-9) - first + 1);
    return Array.from({ length: count }, (_, at) =>
      Number(((first + at) * step).toPrecision(12)),
    );
  });
  return spans.find(ticks => ticks.length <= most) ?? [low, high];
}
