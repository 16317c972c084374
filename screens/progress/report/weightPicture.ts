import {
  across,
  type Frame,
  type Shape,
} from '../../../components/charts/shapes';
import {
  dateLabels,
  trendShapes,
  weightAxis,
} from '../../../components/charts/trendScene';
import type { Stretch } from '../../../core/data/weighIns/weightChart';
import { PAPER_COLORS } from '../../../styles/paper';
import type { Formats } from '../../../utils/formats';
import { element, type Content, type Markup } from '../../../utils/markup';

const PLOT = { width: 620, height: 130 };
/** Room for the axes' labels. */
const ROOM = { left: 20, right: 56, top: 8, foot: 20 };

function drawn(shape: Shape): Content {
  const { color, opacity } = shape;
  if (shape.kind === 'dots')
    return shape.spots.map(({ x, y }) =>
      element('circle', { cx: x, cy: y, r: shape.size / 2, fill: color }),
    );
  // The wash under the line would only cost ink.
  if (shape.kind !== 'line') return undefined;
  return shape.runs.map(run =>
    element('polyline', {
      points: run.map(({ x, y }) => `${x},${y}`).join(' '),
      fill: 'none',
      stroke: color,
      opacity,
      'stroke-width': shape.width,
      'stroke-dasharray': shape.dash?.join(' '),
    }),
  );
}

/** The Weigh-ins tab's chart as SVG. The stretch has one entry at least. */
export default function weightPicture(
  stretch: Stretch,
  name: string,
  formats: Formats,
): Markup {
  const { width, height } = PLOT;
  const axis = weightAxis(stretch, formats);
  const { ticks } = axis;
  const [low, high] = [ticks[0]?.value ?? 0, ticks.at(-1)?.value ?? 1];
  const frame: Frame = {
    ...PLOT,
    colors: PAPER_COLORS,
    textHeight: 10,
    y: value => ((high - value) / (high - low)) * height,
  };
  const grid: Shape = {
    kind: 'line',
    runs: ticks.map(({ value }) => across(frame, value)),
    color: PAPER_COLORS.line,
    width: 1,
    dash: [4, 4],
  };
  const box = [
    -ROOM.left,
    -ROOM.top,
    ROOM.left + width + ROOM.right,
    ROOM.top + height + ROOM.foot,
  ];
  const monthName = formats.dateAs({ month: 'short' });
  return element(
    'svg',
    { role: 'img', 'aria-label': name, viewBox: box.join(' ') },
    [grid, ...trendShapes(stretch, axis, frame)].map(drawn),
    ticks.map(({ value, label }) =>
      element('text', { x: width + 6, y: frame.y(value) + 3 }, label),
    ),
    dateLabels(stretch, frame, formats, monthName).map(({ x, label }) =>
      element('text', { x, y: height + 16, 'text-anchor': 'middle' }, label),
    ),
  );
}
