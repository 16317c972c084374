// Runs before the first paint. A file of its own, as the server's content policy allows no inline script.
{
  const { document, getComputedStyle, matchMedia, MutationObserver } =
    globalThis;
  const page = document.documentElement;

  // The browser's bar takes the page's colour, now and whenever the app changes the scheme.
  new MutationObserver(() => {
    document.querySelector('meta[name="theme-color"]').content =
      getComputedStyle(page).backgroundColor;
  }).observe(page, { attributeFilter: ['data-scheme'] });

  const system = matchMedia('(prefers-color-scheme: dark)').matches
    ? 'dark'
    : 'light';
  try {
    page.dataset.scheme = globalThis.localStorage.getItem('theme') ?? system;
  } catch {
    page.dataset.scheme = system;
  }
}
