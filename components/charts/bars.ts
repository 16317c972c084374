import { goalLine, type Frame, type Shape } from './shapes';

export type Bar = {
  value: number;
  /** The level that this bar is measured against. */
  goal: number;
  met: boolean;
  /** Stands under the bar. */
  label?: string;
};

const WIDEST = 28;
/** The least amount still shows. */
const LOWEST = 3;

/** Bars in equal slots, a band behind the chosen one, and the goal as a line that steps where it changed. */
export function barShapes(bars: Bar[], chosen: number, frame: Frame): Shape[] {
  const { colors } = frame;
  const slot = frame.width / bars.length;
  const width = Math.min(slot * 0.68, WIDEST);
  const foot = frame.y(0);
  const band: Shape = {
    kind: 'box',
    at: { x: chosen * slot, y: 0 },
    width: slot,
    height: frame.height,
    radius: Math.min(slot / 2, 8),
    color: colors.fill.blue,
    opacity: 0.1,
  };
  const boxes = bars.flatMap(({ value, met }, index): Shape[] => {
    if (value <= 0) return [];
    const height = Math.max(foot - frame.y(value), LOWEST);
    const at = { x: (index + 0.5) * slot - width / 2, y: foot - height };
    const color = met ? colors.chart.met : colors.chart.unmet;
    return [{ kind: 'box', at, width, height, radius: width / 4, color }];
  });
  const steps = bars.flatMap(({ goal }, index) =>
    [index, index + 1].map(edge => ({ x: edge * slot, y: frame.y(goal) })),
  );
  return [band, ...boxes, goalLine(steps, colors.text.primary)];
}
