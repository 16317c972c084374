import { readFileSync } from 'node:fs';
import { COLORS } from './colors';

// The formulas of WCAG 2.2.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairsUnder = (least, inks, grounds) =>
  Object.keys(inks).flatMap(ink =>
    Object.keys(grounds)
      .filter(ground => !(contrast(inks[ink], grounds[ground]) >= least))
      .map(
        ground =>
          `${ink} on ${ground}: ${contrast(inks[ink], grounds[ground])}`,
      ),
  );

test('the measure agrees with known pairs', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(COLORS))('%s', (_, colors) => {
  const { page, card, tint, fill, outline, chart } = colors;
  const { onColor, paleBlue, ...tones } = colors.text;
  // Orange carries only glyphs.
  const { orange, ...textFills } = fill;

  test('text has a contrast of 4.5 on each of its grounds', () => {
    expect([
      ...pairsUnder(4.5, tones, { page, card, ...tint }),
      ...pairsUnder(4.5, { onColor }, textFills),
      ...pairsUnder(4.5, { paleBlue }, { toast: fill.black }),
    ]).toEqual([]);
  });

  test('edges, switches, glyphs and lines have a contrast of 3', () => {
    const { reading, trend, goal, met } = chart;
    expect([
      ...pairsUnder(
        3,
        { outline, switchOn: fill.blue, reading, trend, goal, met },
        { card },
      ),
      ...pairsUnder(3, { onColor }, { orange, outline }),
    ]).toEqual([]);
  });

  test("the web page's first paint has the page colour", () => {
    expect(readFileSync('public/index.html', 'utf8')).toContain(
      `background: ${page.toLowerCase()};`,
    );
  });
});
