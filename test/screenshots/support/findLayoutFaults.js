/**
 * Runs in the page, so it is self-contained. Returns a description of each text that is clipped,
 * broken inside a word or covered by other text, and of each control smaller than `minTouchSize`.
 */
export function findLayoutFaults({minTouchSize}) {
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR = `button, a[href], textarea, input:not([role=switch]),
    [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]`;
  const root = [...document.querySelectorAll('[data-testid=modal-layer]')].at(-1) ?? document.body;
  const faults = [];
  const addFault = (kind, text) => faults.push(`${kind}: "${text.trim().slice(0, 40)}"`);

  const isShown = element =>
    element.checkVisibility({visibilityProperty: true, opacityProperty: true}) &&
    element.getBoundingClientRect().width > 1 &&
    !element.closest('[data-testid^=screen-]')?.closest('[aria-hidden=true]');

  function listTextRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  /** The boxes that must contain `element`'s text, and the element that scrolls it. */
  function findContainers(element) {
    const boxes = [];
    let isInFlow = true;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (style.textOverflow === 'ellipsis') return {isEllipsized: true};
      if (/auto|scroll/.test(style.overflow)) return {boxes, scroller: ancestor};
      const hasBox = !['inline', 'contents'].includes(style.display);
      if (hasBox && (isInFlow || style.overflow !== 'visible'))
        boxes.push(ancestor.getBoundingClientRect());
      if (style.position === 'fixed') break;
      if (style.position === 'absolute' || parseFloat(style.marginLeft) < 0) isInFlow = false;
    }
    return {boxes};
  }

  // A glyph box is taller than its line, so only its middle half counts.
  const getInkRect = ({left, right, top, bottom, height}) => ({
    left: left + TOLERANCE,
    right: right - TOLERANCE,
    top: top + height / 4,
    bottom: bottom - height / 4,
  });
  const isInside = (rect, box) =>
    rect.left >= box.left &&
    rect.right <= box.right &&
    rect.top >= box.top &&
    rect.bottom <= box.bottom;
  const isOverlapping = (first, second) =>
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom;

  const words = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.data.trim() || !isShown(node.parentElement)) continue;
    const {boxes, scroller, isEllipsized} = findContainers(node.parentElement);
    const isDecorative = Boolean(node.parentElement.closest('[aria-hidden=true]'));
    // A line may break at a space, dash or slash, and anywhere in an email address or URL.
    const isBreakable = /@|:\/\//.test(node.data);
    for (const {0: text, index} of node.data.matchAll(/[^ \n\t/–-]+/g)) {
      const rects = listTextRects(node, index, index + text.length);
      if (rects.length === 0) continue;
      const rect = getInkRect(rects[0]);
      if (!isBreakable && rects.at(-1).top > rect.top) addFault('broken word', text);
      if (isEllipsized) continue;
      if (!boxes.every(box => isInside(rect, box))) addFault('overflowing text', node.data);
      if (isDecorative) continue;
      if (words.some(word => word.scroller === scroller && isOverlapping(word.rect, rect)))
        addFault('overlapping text', node.data);
      words.push({rect, scroller});
    }
  }

  for (const control of root.querySelectorAll(CONTROL_SELECTOR)) {
    const target = control.closest('label') ?? control;
    // WCAG exempts links inside a sentence.
    if (!isShown(target) || getComputedStyle(target).display === 'inline') continue;
    const name = control.ariaLabel ?? target.textContent;
    const {width, height} = target.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTouchSize)
      addFault(`control of ${Math.round(width)} × ${Math.round(height)}`, name);
    const isNumeric = ['numeric', 'decimal'].includes(control.inputMode);
    if (isNumeric && control.scrollWidth > control.clientWidth + TOLERANCE)
      addFault('clipped value', name);
  }

  if (document.documentElement.scrollWidth > innerWidth)
    addFault('horizontal scroll', document.title);
  return [...new Set(faults)];
}
