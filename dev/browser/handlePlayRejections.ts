/**
 * On the web, expo-video discards the promise of `play()`, so a pause during loading becomes an unhandled
 * rejection. The player still reports real failures through its status.
 */
export function handlePlayRejections(): void {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called with an explicit `this`.
  const originalPlay = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function (this: HTMLMediaElement): Promise<void> {
    const playback = originalPlay.call(this);
    playback.catch((error: unknown) => console.debug('HTMLMediaElement.play rejected', error));
    return playback;
  };
}
