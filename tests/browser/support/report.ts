import { tap } from './app';

/** Presses a print button, and returns the document for which the print dialog was asked. */
export async function printedBy(page, button) {
  await page.evaluate(() => {
    window.printed = new Promise(resolve => {
      const watch = ({ target }) =>
        target.contentWindow?.addEventListener('beforeprint', () =>
          resolve(
            `<!doctype html>${target.contentDocument.documentElement.outerHTML}`,
          ),
        );
      document.addEventListener('load', watch, true);
    });
  });
  await tap(page, button);
  return page.evaluate(() => window.printed);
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
