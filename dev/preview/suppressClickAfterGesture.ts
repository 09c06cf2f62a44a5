const MAX_CLICK_DISTANCE = 12;

function findDialog({ target }: Event): Element | null {
  return target instanceof Element ? target.closest('[role=dialog]') : null;
}

/**
 * Unlike a phone, a browser sends a click after a mouse drag, and after a long press to the sheet
 * that it opened.
 */
export function suppressClickAfterGesture(): void {
  let start = { x: 0, y: 0, isInDialog: false };
  const recordStart = (event: PointerEvent): void => {
    start = { x: event.x, y: event.y, isInDialog: findDialog(event) !== null };
  };
  const stopGestureClick = (event: MouseEvent): void => {
    const isFromPointer = event.detail > 0;
    const hasMoved = Math.hypot(event.x - start.x, event.y - start.y) > MAX_CLICK_DISTANCE;
    const hasOpenedSheet = !start.isInDialog && findDialog(event) !== null;
    if (isFromPointer && (hasMoved || hasOpenedSheet)) {
      event.stopPropagation();
    }
  };
  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', stopGestureClick, { capture: true });
}
