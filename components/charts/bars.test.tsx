import { COLORS } from '../../styles/colors';
import { barShapes } from './bars';

const FRAME = {
  colors: COLORS.light,
  width: 90,
  height: 100,
  y: value => 100 - value / 30,
};

test('bars stand on the foot to scale, an empty day has none, and the goal line steps', () => {
  const [band, first, last, goal] = barShapes(
    [
      { value: 1500, goal: 1500, met: true },
      { value: 0, goal: 1500, met: false },
      { value: 10, goal: 3000, met: false },
    ],
    1,
    FRAME,
  );
  expect(band).toMatchObject({ at: { x: 30 }, width: 30 });
  expect(first).toMatchObject({
    at: { y: 50 },
    height: 50,
    color: COLORS.light.chart.met,
  });
  expect(last).toMatchObject({
    at: { y: 97 },
    height: 3,
    color: COLORS.light.chart.unmet,
  });
  expect(last.at.x + last.width / 2).toBeCloseTo(75);
  expect(goal.runs[0].map(({ y }) => y)).toEqual([50, 50, 50, 50, 0, 0]);
});
