/** What a reader would find cut, squeezed, covered or too small inside `root`. It runs in the page, so it stands alone. */
export function layoutFaults(root: Element): string[] {
  const TARGET = 44;
  const SLACK = 1;
  const CONTROLS = 'a[href], button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';
  // Plain words and numbers. A handle or a link may have to break.
  const WORDS = /(?<![\w.,:/])[A-Za-z\d][A-Za-z\d.,]{1,12}(?![\w.,:/])/g;

  const faults = new Set<string>();
  const report = (fault: string, node: Node) => faults.add(`${fault}: ${node.textContent?.slice(0, 40)}`);
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], [inert]');
  const scrolls = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const ancestry = (element: Element | null): Element[] =>
    element && root.contains(element) && element !== document.body ? [element, ...ancestry(element.parentElement)] : [];

  function linesOf(text: Text, from = 0, to = text.length) {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    // A font's box is taller than its letters, and may reach past a tight line.
    const em = parseFloat(getComputedStyle(text.parentElement!).fontSize);
    const boxes = [...range.getClientRects()].filter(({ width }) => width > em / 3);
    return boxes.map(({ x, y, width, height }) => new DOMRect(x, y + (height - em) / 2, width, em));
  }

  const pieces: { node: Node; box: DOMRect; parents: Element[] }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode as Text;
    if (!text.data.trim() || !isShown(text.parentElement!)) continue;
    const lines = linesOf(text);
    pieces.push(...lines.map((box) => ({ node: text, box, parents: ancestry(text.parentElement) })));
    if (lines.length > 2 && text.parentElement!.getBoundingClientRect().width < 4 * lines[0]!.height)
      report('squeezed', text);
    for (const { 0: word, index } of lines.length > 1 ? text.data.matchAll(WORDS) : []) {
      if (linesOf(text, index, index + word.length).length > 1) report(`"${word}" broken`, text);
    }
  }

  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isShown)) {
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < TARGET - SLACK / 2) report('small target', control);
    pieces.push({ node: control, box, parents: ancestry(control.parentElement) });
  }

  for (const { node, box, parents } of pieces) {
    if (box.left < -SLACK || box.right > innerWidth + SLACK) report('off the side', node);
    for (const parent of parents.filter((each) => /block|flex|grid/.test(getComputedStyle(each).display))) {
      const frame = parent.getBoundingClientRect();
      // Spaces hang past the end of a line.
      const hang = node instanceof Text && node.data.includes(' ') ? box.height / 3 : 0;
      if (box.left < frame.left - SLACK || box.right > frame.right + SLACK + hang) report('cut', node);
      if (scrolls(parent)) {
        if (parent.scrollHeight > parent.clientHeight + SLACK && frame.height < innerHeight / 3) {
          faults.add('no room to scroll');
        }
        break;
      }
      if (box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK) report('cut', node);
    }
  }

  // What scrolls passes under the bars, and a toast lies over the title, so only pieces that move together can collide.
  const isLayer = (element: Element) => scrolls(element) || element.matches('[data-testid=toast]');
  for (const layer of Map.groupBy(pieces, ({ parents }) => parents.find(isLayer)).values()) {
    for (const [index, { node, box }] of layer.entries()) {
      for (const other of layer.slice(index + 1)) {
        const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
        const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
        if (across > SLACK && down > SLACK && !other.node.contains(node)) report('overlapped', node);
      }
    }
  }
  return [...faults];
}
