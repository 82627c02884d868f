/** In the page: the texts that are cut short, run off the screen, break in a word or are bare keys. */
export function findTextFlaws() {
  const flaws = new Set();
  const within = document.querySelector('[role=dialog]') ?? document.body;
  const nodes = document.createTreeWalker(within, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  const scrollsSideways = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  while (nodes.nextNode()) {
    const { data: text, parentElement: element } = nodes.currentNode;
    if (!text.trim() || !element.checkVisibility({ visibilityProperty: true })) continue;

    const overflows =
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 4;
    if (overflows && getComputedStyle(element).overflowX !== 'visible') flaws.add(`cut: ${text}`);
    if (/^[a-z]\w+([.:][a-z]\w+)+$|\{\{/.test(text)) flaws.add(`untranslated: ${text}`);

    for (const { 0: word, index } of text.matchAll(/[\p{L}\d]+/gu)) {
      // Chromium counts a soft hyphen that it has drawn to the letter after it.
      range.setStart(nodes.currentNode, text[index - 1] === '\u00AD' ? index + 1 : index);
      range.setEnd(nodes.currentNode, index + word.length);
      const boxes = [...range.getClientRects()];
      if (boxes.some(({ top }) => top > boxes[0].top + 4)) flaws.add(`broken: ${word}`);
      const isOutside = boxes.some(({ left, right }) => left < 0 || right > innerWidth);
      if (isOutside && !scrollsSideways(element)) flaws.add(`off the screen: ${text}`);
    }
  }
  if (document.body.scrollHeight > innerHeight) flaws.add('too long, and does not scroll');
  return [...flaws];
}
