import { expect } from '@playwright/test';
import { BROWSER_DATABASE } from '../../../storage/keys';

/** What the page is still doing. It looks while it holds the storage lock, so no work hides between two turns. */
const listWork = database =>
  navigator.locks.request(database, async () => {
    const { pending } = await navigator.locks.query();
    const spinners = document.querySelectorAll(
      '[role=progressbar]:has(svg circle):not([aria-valuenow], [aria-hidden=true] *)',
    );
    const work = {
      storage: pending.some(({ name }) => name === database),
      // A script that the app adds is `async` without saying so, and is removed once it has run.
      code: [...document.scripts].some(
        script => script.async && !script.hasAttribute('async'),
      ),
      spinner: [...spinners].some(spinner => spinner.checkVisibility()),
      animation: document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' &&
            effect.getTiming().iterations !== Infinity,
        ),
    };
    return Object.keys(work).filter(kind => work[kind]);
  });

/**
 * Waits until the app has finished what the last step began. It belongs before whatever cannot
 * wait by itself: moving the clock, reading the storage, or judging a whole screen at one look.
 */
export default function settled(page) {
  return expect
    .poll(() => page.evaluate(listWork, BROWSER_DATABASE), {
      message: 'work under way',
      intervals: [25],
      timeout: 60_000,
    })
    .toEqual([]);
}
