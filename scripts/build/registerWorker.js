// A file of its own in the page, as the server's content policy allows no inline script.
const { location, navigator, performance } = globalThis;
const skia = `${location.origin}/canvaskit.wasm`;

// After the load, so that filling the cache does not slow it. Plain HTTP has no service workers.
globalThis.addEventListener('load', () =>
  navigator.serviceWorker?.register('/sw.js'),
);

// A chart that showed before the worker took over fetched Skia past it.
navigator.serviceWorker?.addEventListener('controllerchange', () => {
  if (performance.getEntriesByName(skia).length > 0)
    fetch(skia).catch(() => undefined);
});
