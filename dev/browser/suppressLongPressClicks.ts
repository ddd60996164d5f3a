/** The time after which react-native-web reports a long press. */
const LONG_PRESS_DURATION_MS = 500;

/** A browser ends a long touch with a click, which would press a row of the sheet that the touch opened. */
export function suppressLongPressClicks(): void {
  let touchStartMs = 0;
  window.addEventListener('touchstart', (event) => (touchStartMs = event.timeStamp), { capture: true });
  window.addEventListener(
    'touchend',
    (event) => {
      if (event.cancelable && event.timeStamp - touchStartMs > LONG_PRESS_DURATION_MS) event.preventDefault();
    },
    { capture: true },
  );
}
