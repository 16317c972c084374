import type { Colors } from '../../styles/colors';

export type Spot = { x: number; y: number };

/** What a chart draws, in pixels from the plot's top left. Plain data, so only one module needs Skia. */
export type Shape = { color: string; opacity?: number } & (
  | { kind: 'line'; runs: Spot[][]; width: number; dash?: number[] }
  | { kind: 'dots'; spots: Spot[]; size: number }
  /** The room under each run, fading out at the plot's foot. */
  | { kind: 'wash'; runs: Spot[][] }
  | { kind: 'box'; at: Spot; width: number; height: number; radius: number }
);

export type DrawingProps = { shapes: Shape[]; width: number; height: number };

/** The plot's measured size, and the theme's colours. */
export type Frame = {
  colors: Colors;
  width: number;
  height: number;
  /** From a value on the side axis to its pixel. */
  y: (value: number) => number;
  /** The height of an axis label, which grows with the person's text size. */
  textHeight: number;
};

export function goalLine(run: Spot[], color: string): Shape {
  return { kind: 'line', runs: [run], color, width: 1.5, dash: [6, 6] };
}

/** The two ends of a line across the plot at a value. */
export function across(frame: Frame, value: number): Spot[] {
  return [0, frame.width].map(x => ({ x, y: frame.y(value) }));
}
