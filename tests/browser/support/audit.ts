import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { expectNothingClipped } from './largeText';
import settled from './settled';

/** The screen as it stands passes axe-core in both themes, and cuts no text off at any width or text size. */
export default async function audit(page, name) {
  await settled(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveAttribute(
      'data-scheme',
      colorScheme,
    );
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)]),
      `${name}, ${colorScheme}`,
    ).toEqual([]);
    if (process.env.SCREENSHOTS && colorScheme === 'dark')
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${name}-dark.png`,
      });
  }
  await expectNothingClipped(page, name);
}
