/** Scrolls the horizontal scroll view under the pointer, since a mouse cannot swipe it. */
export function scrollRowWithWheel(event: WheelEvent): void {
  const row = event
    .composedPath()
    .filter((target) => target instanceof HTMLElement)
    .find(
      (element) =>
        element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto',
    );
  if (!row) return;
  event.preventDefault();
  row.scrollLeft += event.deltaX + event.deltaY;
}
