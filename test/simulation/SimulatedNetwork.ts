import type { AxiosAdapter } from 'axios';

import { createTimeoutError, FakeApi } from '@/test/api/FakeApi';

import type { SeededRandom } from './SeededRandom';

const DROPPED_REQUEST_RATE = 0.12;
const LOST_RESPONSE_RATE = 0.12;
const ERROR_RESPONSE_RATE = 0.08;
const LONG_DELAY_RATE = 0.1;
/** Above the request timeout, so a request can reach the server after its own retry. */
const MAX_LONG_DELAY_MS = 60_000;
const MAX_DELAY_MS = 400;

const ERROR_RESPONSES = [
  { status: 500, data: '', headers: {} },
  { status: 404, data: 'Not Found', headers: {} },
  { status: 429, data: '', headers: { 'retry-after': '20' } },
  { status: 200, data: '<html>Sign in to the gym Wi-Fi</html>', headers: {} },
];

export function waitMs(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The fake API behind a network that drops, delays and reorders requests and responses. */
export class SimulatedNetwork {
  readonly api = new FakeApi();
  isReliable = true;

  constructor(private readonly random: SeededRandom) {}

  adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(createTimeoutError(config)), config.timeout);
      this.deliverRequest(config).then((response) => {
        if (!response) return;
        clearTimeout(timer);
        resolve(response);
      }, reject);
    });

  /** Resolves to null when the request or its response is lost. */
  private async deliverRequest(config: Parameters<AxiosAdapter>[0]) {
    if (this.drawFault(DROPPED_REQUEST_RATE)) return null;
    await this.waitForTransit();
    if (this.drawFault(ERROR_RESPONSE_RATE)) {
      return { ...this.random.pickItem(ERROR_RESPONSES), statusText: '', config };
    }
    const response = await this.api.adapter(config);
    await this.waitForTransit();
    return this.drawFault(LOST_RESPONSE_RATE) ? null : response;
  }

  private waitForTransit() {
    const maxDelayMs = this.drawFault(LONG_DELAY_RATE) ? MAX_LONG_DELAY_MS : MAX_DELAY_MS;
    return waitMs(this.random.drawInteger(1, maxDelayMs));
  }

  private drawFault(probability: number) {
    return !this.isReliable && this.random.drawBoolean(probability);
  }
}
