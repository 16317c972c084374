import type { DeviceAppearance } from './deviceAppearance';

/** `public/theme.js` reads this before the first paint, which the app's database is too slow for. */
const THEME_KEY = 'theme';

/** Makes the page around the app follow it, and ends the splash. `public/index.html` has each scheme's colours. */
export default function applyAppearance({
  chosen,
  scheme,
  language,
}: DeviceAppearance): void {
  const page = document.documentElement;
  page.lang = language;
  page.dataset.scheme = scheme;
  page.dataset.started = '';
  try {
    if (chosen === 'system') localStorage.removeItem(THEME_KEY);
    else localStorage.setItem(THEME_KEY, chosen);
  } catch {
    // Where storage is refused, the splash follows the system.
  }
}
