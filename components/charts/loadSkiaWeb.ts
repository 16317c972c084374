import type { ComponentType } from 'react';
import type { DrawingProps } from './shapes';

const WASM = '/canvaskit.wasm';

export const NO_WEBGL = new Error('noWebGl');

function hasWebGl(): boolean {
  const context = document.createElement('canvas').getContext('webgl2');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return Boolean(context);
}

/** Fetches Skia, which is larger than the rest of the app. It can be tried again after a failure. */
export default async function loadSkiaWeb(): Promise<{
  default: ComponentType<DrawingProps>;
}> {
  // The check is slow, so the screen around the chart is painted first.
  await new Promise(resolve => {
    requestAnimationFrame(() => setTimeout(resolve));
  });
  if (!hasWebGl()) throw NO_WEBGL;
  // LoadSkiaWeb remembers a failure for good, so it starts only once the file has arrived.
  const response = await fetch(WASM);
  if (!response.ok) throw new Error(response.statusText);
  await response.blob();
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => WASM });
  return import('./SkiaDrawing');
}
