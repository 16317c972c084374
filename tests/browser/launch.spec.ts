// These need the compressed files, which `npm run build` adds and `npm run build:web` does not.
import { LATER_PARTS, openTab, signIn, tap, typeInto } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';

const FIRST_VISIT_BYTES = 650_000;

test('Today works on 650 KB, and a screen that has not arrived says so and can be tried again', async ({
  page,
  api,
}) => {
  const account = await api.signUp();
  await page.route(LATER_PARTS, route => route.abort());
  await page.goto('/');
  await typeInto(page, 'Email', account.email);
  await typeInto(page, 'Password', account.password);
  await tap(page, 'Sign in');
  await page.getByRole('button', { name: /^Log Water/ }).click();
  await expect(page.getByTestId('lap-0')).toHaveAttribute(
    'stroke-opacity',
    '1',
  );
  const bytes = await page.evaluate(() =>
    performance
      .getEntries()
      .reduce((sum, { transferSize = 0 }) => sum + transferSize, 0),
  );
  expect(bytes).toBeGreaterThan(FIRST_VISIT_BYTES / 2);
  expect(bytes).toBeLessThanOrEqual(FIRST_VISIT_BYTES);

  await openTab(page, 'Settings');
  await expect(
    page.getByText('This screen has not been downloaded yet'),
  ).toBeVisible();
  await audit(page, 'screen-not-downloaded');
  await page.unroute(LATER_PARTS);
  await tap(page, 'Try again');
  await expect(page.getByLabel('Weight unit', { exact: true })).toBeVisible();
});

test('the animation and gesture libraries and the file readers come after the launch', async ({
  page,
  api,
}) => {
  const scripts = [];
  page.on('response', response => {
    if (response.url().endsWith('.js')) scripts.push(response);
  });
  await signIn(page, await api.signUp());
  const code = async (later: boolean) => {
    const chosen = scripts.filter(
      script => LATER_PARTS.test(script.url()) === later,
    );
    return (await Promise.all(chosen.map(script => script.text()))).join();
  };
  const [atLaunch, afterIt] = [await code(false), await code(true)];
  // A text from each of Reanimated, gesture-handler, and the readers of Apple Health, workbooks and CSV.
  const marks = [
    '[Reanimated]',
    '[react-native-gesture-handler]',
    'HKQuantityTypeIdentifier',
    'sharedStrings',
    'BAD_DELIMITERS',
  ];
  expect(marks.filter(mark => atLaunch.includes(mark))).toEqual([]);
  expect(marks.filter(mark => afterIt.includes(mark))).toEqual(marks);
});
