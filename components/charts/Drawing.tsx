import SkiaDrawing from './SkiaDrawing';

/** On a phone Skia is part of the app. The web twin loads it on demand. */
const Drawing = SkiaDrawing;

export default Drawing;
