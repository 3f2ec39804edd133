/** An inverted FlashList is a mirrored scroller. Two things then differ in a browser. */

const isMirrored = (element) => new DOMMatrix(getComputedStyle(element).transform).d < 0;
const isScroller = (element) => getComputedStyle(element).overflowY === 'auto';

function findMirroredScroller(element) {
  let scroller = element;
  while (scroller && !isScroller(scroller)) scroller = scroller.parentElement;
  return scroller && isMirrored(scroller.parentElement) ? scroller : null;
}

// A mouse wheel would move the list the wrong way.
function scrollMirroredList(event) {
  const scroller = findMirroredScroller(event.target);
  if (!scroller) return;
  event.preventDefault();
  scroller.scrollTop -= event.deltaY;
}
document.addEventListener('wheel', scrollMirroredList, { passive: false });

// FlashList finds the start of its content by measuring an empty view. A phone measures without
// transforms, and getBoundingClientRect with them.
const { getBoundingClientRect } = Element.prototype;
Element.prototype.getBoundingClientRect = function getUnmirroredRect() {
  const rect = getBoundingClientRect.call(this);
  const scroller = rect.height === 0 && findMirroredScroller(this.parentElement);
  if (!scroller) return rect;
  const { top, bottom } = getBoundingClientRect.call(scroller);
  return new DOMRect(rect.x, top + bottom - rect.y, rect.width, 0);
};
