const MAX_CLICK_DISTANCE = 12;

/** A phone cancels a press when a swipe begins, but a browser sends a click after a mouse drag. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  const recordStart = ({ x, y }: PointerEvent): void => {
    start = { x, y };
  };
  const stopDragClick = (event: MouseEvent): void => {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.hypot(event.x - start.x, event.y - start.y) > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  };
  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', stopDragClick, { capture: true });
}
