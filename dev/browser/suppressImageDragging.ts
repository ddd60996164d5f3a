/** With a mouse, a swipe that starts on a thumbnail becomes the browser's drag and drop, which cancels it. */
export function suppressImageDragging(): void {
  window.addEventListener('dragstart', (event) => event.preventDefault());
}
