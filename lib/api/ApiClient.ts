import axios, { type AxiosAdapter, type AxiosRequestConfig, HttpStatusCode } from 'axios';
import { z } from 'zod';

import { ApiError } from './ApiError';
import {
  type ApiSchemas,
  type BatchResult,
  batchResultSchema,
  responseSchemas,
} from './responseSchemas';
import type { operations } from './schema.generated';

export const LONG_POLL_SECONDS = 25;

const REQUEST_TIMEOUT_MS = 10_000;
const CHANGES_TIMEOUT_MS = LONG_POLL_SECONDS * 1000 + REQUEST_TIMEOUT_MS;
/** Lets a batch finish on a link of about 2.5 KB/s. */
const BATCH_TIMEOUT_MS_PER_ITEM = 100;

export interface ApiConfig {
  /** Null when the build has no server, which makes sharing unavailable. */
  baseUrl: string | null;
  /** Replaces axios's network transport. */
  adapter?: AxiosAdapter;
}

export interface Caller {
  remoteId: string;
  deviceId: string;
}

type ChangesQuery = operations['getChanges']['parameters']['query'];

function buildRequest(
  { remoteId, deviceId }: Caller,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  data?: unknown,
): AxiosRequestConfig {
  return { method, url: `/folders/${remoteId}${path}`, headers: { 'X-Device-Id': deviceId }, data };
}

/** The sync server's operations. Each resolves to a validated body or rejects with an ApiError. */
export class ApiClient {
  constructor(private readonly config: ApiConfig) {}

  get isConfigured(): boolean {
    return this.config.baseUrl !== null;
  }

  shareFolder(
    caller: Caller,
    body: ApiSchemas['ShareRequest'],
  ): Promise<ApiSchemas['ShareResponse']> {
    return this.sendRequest(
      buildRequest(caller, 'POST', '/share', body),
      responseSchemas.ShareResponse,
    );
  }

  joinFolder(body: ApiSchemas['JoinRequest']): Promise<ApiSchemas['JoinResponse']> {
    const request = { method: 'POST', url: '/folders/join', data: body };
    return this.sendRequest(request, responseSchemas.JoinResponse);
  }

  renameFolder(
    caller: Caller,
    body: ApiSchemas['RenameFolderRequest'],
  ): Promise<ApiSchemas['Folder']> {
    return this.sendRequest(buildRequest(caller, 'PATCH', '', body), responseSchemas.Folder);
  }

  async deleteFolder(caller: Caller): Promise<void> {
    await this.sendRequest(
      buildRequest(caller, 'DELETE', ''),
      z.unknown(),
      HttpStatusCode.NoContent,
    );
  }

  replaceCode(caller: Caller): Promise<ApiSchemas['Invitation']> {
    return this.sendRequest(buildRequest(caller, 'POST', '/code'), responseSchemas.Invitation);
  }

  renameMember(
    caller: Caller,
    body: ApiSchemas['RenameMemberRequest'],
  ): Promise<ApiSchemas['Member']> {
    const request = buildRequest(caller, 'PATCH', '/members/me', body);
    return this.sendRequest(request, responseSchemas.Member);
  }

  async leaveFolder(caller: Caller): Promise<void> {
    const request = buildRequest(caller, 'DELETE', '/members/me');
    await this.sendRequest(request, z.unknown(), HttpStatusCode.NoContent);
  }

  removeMember(caller: Caller, memberId: string): Promise<ApiSchemas['Invitation']> {
    const request = buildRequest(caller, 'DELETE', `/members/${memberId}`);
    return this.sendRequest(request, responseSchemas.Invitation);
  }

  putRep(caller: Caller, rep: ApiSchemas['RepInput']): Promise<ApiSchemas['Rep']> {
    const request = buildRequest(caller, 'PUT', `/reps/${rep.id}`, rep);
    return this.sendRequest(request, responseSchemas.Rep);
  }

  putRepBatch(caller: Caller, reps: ApiSchemas['RepInput'][]): Promise<BatchResult> {
    return this.sendBatch(caller, 'reps', reps);
  }

  putTarget(caller: Caller, target: ApiSchemas['TargetInput']): Promise<ApiSchemas['Target']> {
    const request = buildRequest(caller, 'PUT', `/targets/${target.id}`, target);
    return this.sendRequest(request, responseSchemas.Target);
  }

  putSession(caller: Caller, session: ApiSchemas['SessionInput']): Promise<ApiSchemas['Session']> {
    const request = buildRequest(caller, 'PUT', `/sessions/${session.id}`, session);
    return this.sendRequest(request, responseSchemas.Session);
  }

  putSessionBatch(caller: Caller, sessions: ApiSchemas['SessionInput'][]): Promise<BatchResult> {
    return this.sendBatch(caller, 'sessions', sessions);
  }

  getChanges(
    caller: Caller,
    params: ChangesQuery,
    signal?: AbortSignal,
  ): Promise<ApiSchemas['Changes']> {
    return this.sendRequest(
      { ...buildRequest(caller, 'GET', '/changes'), params, signal, timeout: CHANGES_TIMEOUT_MS },
      responseSchemas.Changes,
    );
  }

  private sendBatch(
    caller: Caller,
    collection: 'reps' | 'sessions',
    items: unknown[],
  ): Promise<BatchResult> {
    const request = buildRequest(caller, 'POST', `/${collection}/batch`, { [collection]: items });
    const timeout = REQUEST_TIMEOUT_MS + items.length * BATCH_TIMEOUT_MS_PER_ITEM;
    return this.sendRequest({ ...request, timeout }, batchResultSchema);
  }

  /** Checks both the status and the body, because a captive portal answers anything with a 200. */
  private async sendRequest<Body>(
    request: AxiosRequestConfig,
    bodySchema: z.ZodType<Body>,
    expectedStatus = HttpStatusCode.Ok,
  ): Promise<Body> {
    const { baseUrl, adapter } = this.config;
    const requestLine = `${request.method} ${request.url}`;
    if (baseUrl === null) throw new ApiError(`${requestLine} was not sent: baseUrl is null`);

    const response = await axios
      .request<unknown>({
        baseURL: baseUrl,
        adapter,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
        ...request,
      })
      .catch((error: unknown) => {
        throw new ApiError(`${requestLine} received no response: ${String(error)}`);
      });
    if (response.status !== expectedStatus) {
      throw new ApiError(`${requestLine} returned status ${response.status}`, response);
    }
    const body = bodySchema.safeParse(response.data);
    if (!body.success) {
      const issues = z.prettifyError(body.error);
      throw new ApiError(`${requestLine} returned an invalid body: ${issues}`, response);
    }
    return body.data;
  }
}
