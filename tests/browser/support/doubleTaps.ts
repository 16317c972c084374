import { expect } from '@playwright/test';
import { openSheets } from './app';
import settled from './settled';

const CONTROLS =
  ':is(button, a, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch])';
const GAPS_MS = [120, 190, 260];

/** Touches a control's middle twice. The events carry their own times, so a slow machine keeps the gap. */
export async function doubleTap(control, gapMs = 190) {
  const page = control.page();
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const finger = { x: x + width / 2, y: y + height / 2 };
  const browser = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const at of [start, start + gapMs]) {
    await page.waitForTimeout(Math.max(at - Date.now(), 0));
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [finger],
      timestamp: at / 1000,
    });
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: (at + 1) / 1000,
    });
  }
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await browser.detach();
}

/** Marks the next control that has not had its turn, and names it. Of a group, the first stands for all. */
function markNext([selector, tried]) {
  document.querySelector('[data-turn]')?.removeAttribute('data-turn');
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const barred = '[aria-hidden=true], [aria-disabled=true], :disabled';
  const nameOf = control => control.ariaLabel ?? control.textContent;
  const kindOf = control =>
    control.closest('[role=radiogroup], [role=group]')?.ariaLabel ??
    nameOf(control).replace(/\d+/g, '');
  const isToast = control =>
    control.parentElement.querySelector(':scope > [role=alert]');
  const next = [...top.querySelectorAll(selector)]
    .filter(control => control.checkVisibility() && !control.closest(barred))
    .find(control => !isToast(control) && !tried.includes(kindOf(control)));
  next?.setAttribute('data-turn', '');
  return next && { name: nameOf(next), kind: kindOf(next) };
}

/** Counts the taps that get as far as the app. */
function countTaps() {
  if (window.taps === undefined)
    document.addEventListener(
      'click',
      ({ isTrusted }) => {
        window.taps += Number(isTrusted);
      },
      true,
    );
  window.taps = 0;
}

const placeOf = page =>
  page.evaluate(() =>
    [
      document.title,
      ...[...document.querySelectorAll('[aria-modal]')].map(
        sheet => sheet.ariaLabel,
      ),
    ].join(' > '),
  );

async function returnToTabs(page) {
  const onTab = await page.getByRole('tablist').first().isVisible();
  if (!onTab || (await openSheets(page).count()) > 0) await page.reload();
}

/**
 * Double-taps each control of the screen or sheet that `open` leads to from any tab. The app
 * must get one tap, or two on the controls whose names `repeating` matches.
 */
export async function doubleTapEverything(page, open, { repeating, tried }) {
  const arrive = async () => {
    await open(page);
    await settled(page);
  };
  await arrive();
  await page.waitForFunction(markNext, [CONTROLS, tried]);
  const place = await placeOf(page);
  for (;;) {
    const next = await page.evaluate(markNext, [CONTROLS, tried]);
    if (!next) break;
    tried.push(next.kind);
    await page.evaluate(countTaps);
    await doubleTap(
      page.locator('[data-turn]'),
      GAPS_MS[tried.length % GAPS_MS.length],
    );
    expect
      .soft(await page.evaluate(() => window.taps), `${place}: ${next.name}`)
      .toBe(repeating.test(next.name) ? 2 : 1);
    await settled(page);
    if ((await placeOf(page)) !== place) {
      await returnToTabs(page);
      await arrive();
    }
  }
  await returnToTabs(page);
}
