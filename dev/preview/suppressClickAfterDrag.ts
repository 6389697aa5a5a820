const TOUCH_SLOP_PX = 10;

/** A phone cancels a press that becomes a swipe. A browser still sends the click. */
export function suppressClickAfterDrag(): void {
  let pressX = 0;
  addEventListener("pointerdown", (event) => (pressX = event.clientX), { capture: true });
  addEventListener(
    "click",
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - pressX) > TOUCH_SLOP_PX)
        event.stopPropagation();
    },
    { capture: true },
  );
}
