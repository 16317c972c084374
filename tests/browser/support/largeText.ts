import { expect, type Page } from '@playwright/test';
import settled from './settled';

/** Text that a phone does not enlarge either: glyphs, figures inside drawings, and tab labels. */
const FIXED_TEXT = 'svg *, [role="tab"] *, [style*="material-community"]';

export const WIDTHS = [320, 390, 768];

/**
 * Doubles the text that is on the page now, as a phone's text size does. Figures and headers, from
 * 28 px up, grow by half, as `ThemedText` has them do there. Returns the way back.
 */
export async function doubleText(page: Page) {
  await settled(page);
  await page.evaluate(fixed => {
    const sized = [...document.body.querySelectorAll<HTMLElement>('*')]
      .filter(
        element =>
          !element.matches(`${fixed}, [data-doubled]`) &&
          (element.matches('input, textarea') ||
            [...element.childNodes].some(node => node instanceof Text)),
      )
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    const sheet = document.createElement('style');
    sheet.dataset.doubling = '';
    sized.forEach(({ element, fontSize, lineHeight }) =>
      element.setAttribute('data-doubled', `${fontSize} ${lineHeight}`),
    );
    sheet.textContent = sized
      .map(({ fontSize, lineHeight }) => {
        const scale = parseFloat(fontSize) >= 28 ? 1.5 : 2;
        const height =
          lineHeight === 'normal'
            ? lineHeight
            : `calc(${scale} * ${lineHeight})`;
        return `[data-doubled="${fontSize} ${lineHeight}"] { font-size: calc(${scale} * ${fontSize}) !important; line-height: ${height} !important }`;
      })
      .join('\n');
    document.head.append(sheet);
  }, FIXED_TEXT);
  return () =>
    page.evaluate(() => {
      document.querySelectorAll('[data-doubling]').forEach(s => s.remove());
      document
        .querySelectorAll('[data-doubled]')
        .forEach(element => element.removeAttribute('data-doubled'));
    });
}

/** The visible texts that pass the screen's side, or the edge of a box that cannot scroll to them. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const SLACK = 2;
    const isCut = (text: DOMRect, start: Element): boolean => {
      let [freeX, freeY] = [false, false];
      // A line's box is a little taller than its letters.
      const slackY = SLACK * 2;
      for (let box: Element | null = start; box; box = box.parentElement) {
        const { overflowX, overflowY, textOverflow } = getComputedStyle(box);
        if (textOverflow === 'ellipsis' && box.scrollWidth > box.clientWidth)
          return true;
        const edge = box.getBoundingClientRect();
        freeX ||= /auto|scroll/.test(overflowX);
        freeY ||= /auto|scroll/.test(overflowY);
        const pastX =
          text.left < edge.left - SLACK || text.right > edge.right + SLACK;
        const pastY =
          text.top < edge.top - slackY || text.bottom > edge.bottom + slackY;
        if (!freeX && pastX && overflowX !== 'visible') return true;
        if (!freeY && pastY && overflowY !== 'visible') return true;
      }
      return (
        !freeX && (text.left < -SLACK || text.right > window.innerWidth + SLACK)
      );
    };

    const clipped: string[] = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (texts.nextNode()) {
      const { parentElement: owner, textContent } = texts.currentNode;
      const range = document.createRange();
      range.selectNode(texts.currentNode);
      if (
        textContent?.trim() &&
        owner?.checkVisibility({
          opacityProperty: true,
          visibilityProperty: true,
        }) &&
        isCut(range.getBoundingClientRect(), owner)
      )
        clipped.push(textContent);
    }
    return clipped;
  });
}

/** The visible words that a line's end splits. An email or a word with a soft hyphen may break. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (texts.nextNode()) {
      const node = texts.currentNode;
      const text = /[@\u00ad]/.test(node.textContent) ? '' : node.textContent;
      for (const { 0: word, index } of text.matchAll(/\p{L}+/gu)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) broken.push(word);
      }
    }
    return broken;
  });
}

/**
 * Checks the screen as it stands at each width, with plain and doubled text. With SCREENSHOTS set
 * to a folder, it leaves a picture of each there.
 */
export async function expectNothingClipped(
  page: Page,
  name: string,
  widths = WIDTHS,
) {
  await settled(page);
  const before = page.viewportSize();
  const check = async (label: string) => {
    await expect
      .poll(() => findClippedText(page), { message: label })
      .toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${label}.png`,
      });
  };
  for (const width of widths) {
    await page.setViewportSize({ width, height: before.height });
    await check(`${name}-${width}`);
    const undo = await doubleText(page);
    await check(`${name}-${width}-large`);
    await undo();
  }
  await page.setViewportSize(before);
}
