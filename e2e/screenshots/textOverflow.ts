import { expect, type Page } from '@playwright/test';

/** Fails if a word is split across lines, or lies outside the window with no way to scroll to it. */
export async function checkTextOverflow(page: Page, description: string) {
  const findings = await page.evaluate(findOverflowingWords);
  expect.soft(findings, `text overflow in ${description}`).toEqual([]);
}

/** Runs in the page. */
function findOverflowingWords() {
  const findings = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (node.parentElement?.closest('[inert], [role=dialog][aria-hidden=true]')) continue;

    let mayLeaveWindow = false;
    for (let ancestor = node.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') mayLeaveWindow = true;
    }

    // Addresses, codes and scripts without spaces may be split, so only Latin words are matched.
    for (const { 0: word, index } of node.data.matchAll(
      /(?<!\S)\p{Script=Latin}+(?=[,.:?]?(\s|$))/gu,
    )) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()];
      if (new Set(rectangles.map(({ top }) => top)).size > 1) findings.add(`split: ${word}`);
      if (!mayLeaveWindow && rectangles.some(({ left, right }) => left < 0 || right > innerWidth))
        findings.add(`outside the window: ${word}`);
    }
  }
  return [...findings];
}
