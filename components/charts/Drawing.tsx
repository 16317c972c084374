import type { ReactNode } from 'react';
import type { DrawingProps } from './shapes';
import SkiaDrawing from './SkiaDrawing';

/** On a phone Skia is part of the app. The web twin loads it on demand. */
export default function Drawing(props: DrawingProps): ReactNode {
  return <SkiaDrawing {...props} />;
}
