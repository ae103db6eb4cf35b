/** Runs in the page. Describes each text that is truncated, leaves its box or breaks inside a word. */
export function findClippedText(): string[] {
  const TOLERANCE = 1.5;
  const problems: string[] = [];

  const measureText = (node: Text, start = 0, end = node.length) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  };

  const isOutsideAncestor = (rect: DOMRect, element: Element) => {
    // A glyph box includes the font's ascent and descent, so only its middle must fit vertically.
    const middleY = rect.top + rect.height / 2;
    let isScrollableX = false;
    let isScrollableY = false;
    for (
      let ancestor = element.closest('div');
      ancestor;
      ancestor = ancestor.parentElement
    ) {
      const style = getComputedStyle(ancestor);
      isScrollableX ||= /auto|scroll/.test(style.overflowX);
      isScrollableY ||= /auto|scroll/.test(style.overflowY);
      const hasEdge =
        style.overflowX !== 'visible' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        style.borderLeftWidth !== '0px';
      const box = ancestor.getBoundingClientRect();
      const exceedsX =
        rect.left < box.left - TOLERANCE || rect.right > box.right + TOLERANCE;
      const exceedsY = middleY < box.top || middleY > box.bottom;
      if (
        hasEdge &&
        ((exceedsX && !isScrollableX) || (exceedsY && !isScrollableY))
      ) {
        return true;
      }
    }
    return false;
  };

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const block = node.parentElement?.closest('[dir]:not(span, textarea)');
    if (
      !block?.checkVisibility({opacityProperty: true, visibilityProperty: true})
    ) {
      continue;
    }
    const {textOverflow, webkitLineClamp} = getComputedStyle(block);
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') {
      problems.push(`truncated: ${node.data}`);
    }
    for (const {0: word, index} of node.data.matchAll(
      /[A-Za-z0-9]+|[^\sA-Za-z0-9]+/g,
    )) {
      const rects = measureText(node, index, index + word.length);
      if (rects.some(rect => isOutsideAncestor(rect, block))) {
        problems.push(`outside its box: ${word}`);
      }
      if (
        /^\w/.test(word) &&
        new Set(rects.map(rect => Math.round(rect.top))).size > 1
      ) {
        problems.push(`broken inside a word: ${word}`);
      }
    }
  }
  return problems;
}
