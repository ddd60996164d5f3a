import assert from 'node:assert/strict';

import { mapValues } from 'es-toolkit';

import { pickRandomElement, type RandomSource } from '@/domain/sampling/random';

const WRITE_PATTERN =
  /\.(setItem|importFile|writeText|moveFile|delete\w+|saveVideo|thumbnail|render|prepareSegments)$/;
const MAX_EVENT_COUNT = 20_000;

/** Each pattern matches call names of the form `service.method`. */
export interface Fault {
  failingCalls?: RegExp;
  /** Defaults to 1. */
  failureProbability?: number;
  stalledCalls?: RegExp;
}

interface PendingCall {
  name: string;
  description: string;
  execute: () => Promise<unknown>;
  resolve: (result: Promise<unknown>) => void;
  /** Set once the call has executed. */
  result?: Promise<unknown>;
}

/** Node runs a `nextTick` callback that a microtask queued after all microtasks, without a system call. */
async function flushMicrotasks() {
  await Promise.resolve();
  await new Promise((resolve) => process.nextTick(resolve));
}

/**
 * Suspends every service call and resumes the calls in random order. A call takes two events: the first
 * applies its effect, and the second delivers its result to the app.
 */
export class CallScheduler {
  fault: Fault = {};
  /** The names of the calls of the current process that received an injected failure. */
  failedCallNames: string[] = [];
  private pendingCalls: PendingCall[] = [];
  private readonly trace: string[];

  constructor(trace: string[]) {
    this.trace = trace;
  }

  wrapService(serviceName: string, service) {
    return mapValues(service, (method, methodName) => (...callArguments) => {
      const name = `${serviceName}.${methodName}`;
      const description = typeof callArguments[0] === 'string' ? `${name} ${callArguments[0]}` : name;
      return new Promise((resolve) => {
        this.pendingCalls.push({ name, description, execute: () => method(...callArguments), resolve });
      });
    });
  }

  /** Simulates process death: the pending calls never settle. */
  discardCalls() {
    this.pendingCalls = [];
    this.failedCallNames = [];
  }

  /**
   * Runs until no call can proceed, `eventCount` events have run or `writeBoundary` is reached. Boundary 2n
   * lies before write n and boundary 2n + 1 after it. Returns whether it stopped at `writeBoundary`.
   */
  async runEvents(getRandomNumber: RandomSource, { eventCount = Infinity, writeBoundary = Infinity } = {}) {
    let writeCount = 0;
    await flushMicrotasks();
    for (let eventIndex = 0; eventIndex < eventCount; eventIndex += 1) {
      assert(eventIndex < MAX_EVENT_COUNT, 'The app does not become idle');
      const runnableCalls = this.pendingCalls.filter(({ name }) => !this.fault.stalledCalls?.test(name));
      if (runnableCalls.length === 0) {
        break;
      }
      const call = pickRandomElement(runnableCalls, getRandomNumber);
      if (call.result) {
        await this.deliverResult(call);
        continue;
      }
      const isWrite = WRITE_PATTERN.test(call.name);
      if (isWrite && writeBoundary === 2 * writeCount) {
        return true;
      }
      await this.executeCall(call, getRandomNumber);
      if (isWrite && writeBoundary === 2 * writeCount + 1) {
        return true;
      }
      writeCount += Number(isWrite);
    }
    return false;
  }

  private async executeCall(call: PendingCall, getRandomNumber: RandomSource) {
    const { failingCalls, failureProbability = 1 } = this.fault;
    if (failingCalls?.test(call.name) && getRandomNumber() < failureProbability) {
      // AsyncStorage on iOS can store a value and then fail to write its manifest.
      const isApplied = call.name.endsWith('.setItem') && getRandomNumber() < 0.2;
      if (isApplied) {
        await call.execute();
      }
      this.trace.push(`  ${call.description} (${isApplied ? 'applied, then failed' : 'failed'})`);
      this.failedCallNames.push(call.name);
      call.result = Promise.reject(new Error(`Injected failure of ${call.name}`));
    } else {
      this.trace.push(`  ${call.description}`);
      call.result = call.execute();
    }
    await Promise.allSettled([call.result]);
  }

  private async deliverResult(call: PendingCall) {
    this.pendingCalls.splice(this.pendingCalls.indexOf(call), 1);
    call.resolve(call.result);
    await flushMicrotasks();
  }
}
