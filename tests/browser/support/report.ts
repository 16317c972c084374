import { expect } from '@playwright/test';
import { tap } from './app';

/** Presses a print button, and returns the document for which the print dialog was asked. */
export async function printedBy(page, button) {
  await page.evaluate(() => {
    window.printed = new Promise(resolve => {
      document.addEventListener(
        'load',
        ({ target }) =>
          target.contentWindow?.addEventListener('beforeprint', () =>
            resolve(
              `<!doctype html>${target.contentDocument.documentElement.outerHTML}`,
            ),
          ),
        true,
      );
    });
  });
  await tap(page, button);
  const html = await page.evaluate(() => window.printed);
  // A headless browser has no dialog to close, and sends nothing after `beforeprint`.
  const frame = page.locator('iframe');
  await frame.evaluate(({ contentWindow }) =>
    contentWindow.dispatchEvent(new Event('afterprint')),
  );
  await expect(frame).toHaveCount(0);
  return html;
}

/** Prints the page to PDF. With SCREENSHOTS set to a folder, it leaves the file there. */
export async function countPages(paper, name) {
  const folder = process.env.SCREENSHOTS;
  const pdf = await paper.pdf({
    format: 'Letter',
    path: folder && `${folder}/${name}.pdf`,
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
