const MAX_CLICK_DISTANCE = 10;

/** A swipe cancels a press on a phone, whereas a browser still sends a click after a mouse drag. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  window.addEventListener('pointerdown', ({ clientX }) => (startX = clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
