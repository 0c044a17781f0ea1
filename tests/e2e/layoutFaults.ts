/** Runs in the page. Lists text that is cut off or broken mid-word, and targets that are too small. */
export const layoutFaults = (screen: HTMLElement, { isRound, minTarget }) => {
  const faults: string[] = [];
  const frame = screen.getBoundingClientRect();
  const [midX, midY] = [frame.x + frame.width / 2, frame.y + frame.height / 2];

  // A line is judged where scrolling brings it closest to the middle.
  const canBeSeen = (line: DOMRect, element: Element) => {
    let scroller = element;
    while (scroller !== screen && getComputedStyle(scroller).overflowY !== 'auto')
      scroller = scroller.parentElement;
    const spare =
      scroller === screen ? 0 : scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;
    const below = line.y + line.height / 2 - midY;
    const down =
      Math.abs(below - Math.max(-scroller.scrollTop, Math.min(spare, below))) + line.height * 0.35;
    const across = Math.max(midX - line.left, line.right - midX);
    return isRound
      ? Math.hypot(across, down) <= frame.width / 2
      : across <= frame.width / 2 && down <= frame.height / 2;
  };

  const walker = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (!parentElement.checkVisibility({ visibilityProperty: true })) continue;
    for (const word of textContent.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(walker.currentNode, word.index);
      range.setEnd(walker.currentNode, word.index + word[0].length);
      const lines = [...range.getClientRects()];
      if (lines.length > 1) faults.push(`broken: ${word[0]}`);
      if (!lines.every((line) => canBeSeen(line, parentElement)))
        faults.push(`clipped: ${word[0]}`);
    }
  }

  for (const target of screen.querySelectorAll(
    '[role=button], [role=switch], [role=radio], input',
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (target.checkVisibility() && Math.min(width, height) < minTarget)
      faults.push(`small: ${target.ariaLabel}`);
  }
  return faults;
};
