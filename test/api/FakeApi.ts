import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiConfig } from '@/lib/api/ApiClient';

import { type FakeRequest, type FakeResponse, FakeServer } from './FakeServer';

/**
 * `timeout`: the request never reaches the server. `lost_response`: the server handles it, and the
 * phone sees a timeout. A response, such as `{ status: 500 }`, is returned in place of the server's.
 */
export type Fault = 'timeout' | 'lost_response' | FakeResponse;

interface FaultRule {
  fault: Fault;
  remainingCount: number;
  requestPattern: RegExp;
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: config.method!.toUpperCase(),
    path: config.url!,
    deviceId: String(config.headers.get('X-Device-Id')),
    body: config.data,
    query: config.params ?? {},
  };
}

export function createTimeoutError(config: InternalAxiosRequestConfig) {
  return new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);
}

/** The sync API as an axios adapter, with a request log and failures on demand. */
export class FakeApi implements ApiConfig {
  readonly baseUrl = 'https://api.backspot.test';
  /** Every request that was attempted, failed ones included. */
  readonly requests: FakeRequest[] = [];
  private faultRules: FaultRule[] = [];
  private readonly holdListeners: ((releaseResponse: () => void) => void)[] = [];

  /** Pass another FakeApi's `server` for a second connection that fails independently. */
  constructor(readonly server = new FakeServer()) {}

  /** Fails the next `count` requests whose "METHOD /path" matches `requestPattern`. */
  failRequests(fault: Fault, { count = Infinity, requestPattern = /./ } = {}) {
    this.faultRules.push({ fault, remainingCount: count, requestPattern });
  }

  clearFaults() {
    this.faultRules = [];
  }

  /** Resolves once the next response is ready, to the function that delivers it to the phone. */
  holdNextResponse() {
    return new Promise<() => void>((resolve) => this.holdListeners.push(resolve));
  }

  /** The reps of all folders, deleted ones included. */
  listReps() {
    return [...this.server.folders.values()].flatMap((folder) => [...folder.reps.values()]);
  }

  countReps() {
    return this.listReps().length;
  }

  adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    this.requests.push(request);
    const fault = this.consumeFault(request);
    if (fault === 'timeout') throw createTimeoutError(config);

    const response = typeof fault === 'object' ? fault : await this.server.handleRequest(request);
    if (fault === 'lost_response') throw createTimeoutError(config);
    const holdListener = this.holdListeners.shift();
    if (holdListener) await new Promise<void>(holdListener);

    const { status, data = '', headers = {} } = response;
    const body = typeof data === 'string' ? data : JSON.stringify(data);
    return { status, statusText: '', headers, data: body, config };
  };

  private consumeFault({ method, path }: FakeRequest) {
    const rule = this.faultRules.find(
      (item) => item.remainingCount > 0 && item.requestPattern.test(`${method} ${path}`),
    );
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }
}
