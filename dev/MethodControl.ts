import { assertNotAborted, waitForCallback } from './cancellation';

/** Records the calls of one asynchronous method of a fake, and decides when and how they end. */
export class MethodControl<Call = void> {
  /** Every call so far, including held, failed and aborted ones. */
  readonly calls: Call[] = [];
  /** The duration of each call. At 0, no timer is used. */
  delayMs = 0;

  private readonly nextErrors: Error[] = [];
  private permanentError: Error | null = null;
  private isHolding = false;
  private readonly resumeCallbacks = new Set<() => void>();

  /** Rejects the next call that ends, held calls included. Repeated use queues the errors. */
  failNext(error: Error): void {
    this.nextErrors.push(error);
  }

  /** Rejects every call with `error`. `null` restores success. */
  failAlways(error: Error | null): void {
    this.permanentError = error;
  }

  /** Suspends each following call until it is released or aborted. */
  hold(): void {
    this.isHolding = true;
  }

  /** Resumes the oldest held call. Following calls are still held. */
  releaseNext(): void {
    const [resumeCall] = this.resumeCallbacks;
    if (!resumeCall) throw new Error('releaseNext requires a held call');
    resumeCall();
  }

  /** Resumes every held call and stops holding. */
  release(): void {
    this.isHolding = false;
    this.resumeCallbacks.forEach((resumeCall) => resumeCall());
  }

  /** For the fake itself: records `call`, then resolves when the method may do its work. */
  async handleCall(call: Call, signal?: AbortSignal): Promise<void> {
    this.calls.push(call);
    if (this.delayMs > 0) await waitForCallback(this.subscribeToTimer, signal);
    if (this.isHolding) await waitForCallback(this.subscribeToRelease, signal);
    assertNotAborted(signal);
    const error = this.nextErrors.shift() ?? this.permanentError;
    if (error) throw error;
  }

  private readonly subscribeToTimer = (callback: () => void): (() => void) => {
    const timer = setTimeout(callback, this.delayMs);
    return () => clearTimeout(timer);
  };

  private readonly subscribeToRelease = (callback: () => void): (() => void) => {
    this.resumeCallbacks.add(callback);
    return () => this.resumeCallbacks.delete(callback);
  };
}
