import { writeFileSync } from 'node:fs';
import loadCanvasKit, { type CanvasKit } from 'canvaskit-wasm';
import app from '../../app.json';

const BLUE = app.expo.android.adaptiveIcon.backgroundColor;

/** Line widths and SVG paths, in a square of 100 around the origin. */
type Strokes = [width: number, path: string][];

const CLOCK_PLATE: Strokes = [
  [5.5, 'M0 -26 A26 26 0 1 1 0 26 A26 26 0 1 1 0 -26 Z'],
  [5, 'M0 -14 V0 L9.5 7'],
];

const PLACE_SETTING: Strokes = [
  ...CLOCK_PLATE,
  [2.8, 'M-46.5 -25 V-12 A5.5 5.5 0 0 0 -35.5 -12 V-25 M-41 -25 V-7'],
  [5, 'M-41 -5 V25'],
  [5, 'M42.5 -24.5 V25 M42.5 -24.5 Q36.5 -18 37.5 -1 H42 M40.5 -17 V-2'],
];

type Picture = {
  size: number;
  strokes: Strokes;
  /** How much of the side the square of 100 takes. */
  share: number;
  /** The blue ground's corner radius, as a share of the side. No ground without it. */
  corner?: number;
};

const ICON = { strokes: PLACE_SETTING, share: 0.74, corner: 0 };
const SMALL = { strokes: CLOCK_PLATE, size: 96 };

const PICTURES: Record<string, Picture> = {
  'assets/icon.png': { ...ICON, size: 1024 },
  // Android may crop to a circle of 61% of the side.
  'assets/adaptive-icon.png': {
    size: 1024,
    strokes: PLACE_SETTING,
    share: 0.54,
  },
  'assets/notification-icon.png': { ...SMALL, share: 1.55 },
  'assets/favicon.png': { ...SMALL, share: 1.3, corner: 0.22 },
  'public/icon-192.png': { ...ICON, size: 192 },
  'public/icon-512.png': { ...ICON, size: 512 },
};

function draw(kit: CanvasKit, picture: Picture): Uint8Array {
  const { size, strokes, share, corner } = picture;
  const surface = kit.MakeSurface(size, size)!;
  const canvas = surface.getCanvas();
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  if (corner !== undefined) {
    const side = kit.XYWHRect(0, 0, size, size);
    paint.setColor(kit.parseColorString(BLUE));
    canvas.drawRRect(kit.RRectXY(side, corner * size, corner * size), paint);
  }
  canvas.translate(size / 2, size / 2);
  canvas.scale((size * share) / 100, (size * share) / 100);
  paint.setColor(kit.WHITE);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeCap(kit.StrokeCap.Round);
  paint.setStrokeJoin(kit.StrokeJoin.Round);
  strokes.forEach(([width, path]) => {
    paint.setStrokeWidth(width);
    canvas.drawPath(kit.Path.MakeFromSVGString(path)!, paint);
  });
  return surface.makeImageSnapshot().encodeToBytes()!;
}

export async function writeIcons(): Promise<void> {
  const kit = await loadCanvasKit();
  Object.entries(PICTURES).forEach(([file, picture]) => {
    writeFileSync(file, draw(kit, picture));
  });
}
