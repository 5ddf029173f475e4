import { addDays } from 'date-fns/addDays';

import type { ApiSchemas } from '@/lib/api/responseSchemas';
import { joinCodeSchema } from '@/lib/sync/joinCode';

import { deriveMemberId, FakeFolder, FakeServerError } from './FakeFolder';

export interface FakeRequest {
  method: string;
  path: string;
  deviceId: string;
  /** The body as JSON text. */
  body: string | undefined;
  query: { since?: string; timeoutSeconds?: number; limit?: number };
}

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

const OWNER_ROUTES = ['POST /share', 'PATCH /', 'DELETE /', 'POST /code', 'DELETE /members/{id}'];

function storeBatch<Item extends { id: string }>(items: Item[], storeItem: (item: Item) => void) {
  const rejected: ApiSchemas['Rejection'][] = [];
  items.forEach((item, index) => {
    try {
      storeItem(item);
    } catch (error) {
      if (!(error instanceof FakeServerError)) throw error;
      rejected.push({ index, id: item.id, errorCode: error.errorCode, message: error.message });
    }
  });
  return { rejected };
}

function buildInvitation({ code }: FakeFolder) {
  return { code, codeExpiresAt: addDays(new Date(), 7).toISOString() };
}

/**
 * The sync server's routes in memory, without its limits, code expiry and most of its validation.
 * test/contract runs the same tests against it and against the real server.
 */
export class FakeServer {
  readonly folders = new Map<string, FakeFolder>();
  private issuedCodeCount = 0;

  async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    try {
      const data = await this.routeRequest(request);
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (!(error instanceof FakeServerError)) throw error;
      return { status: error.status, data: { errorCode: error.errorCode, message: error.message } };
    }
  }

  private async routeRequest({ method, path, deviceId, query, body: json = '{}' }: FakeRequest) {
    const body = JSON.parse(json);
    if (path === '/folders/join') return this.joinFolder(body);

    const [folderId = '', ...segments] = path.split('/').slice(2);
    const route = `${method} /${segments.join('/').replace(/[\da-f-]{36}$/, '{id}')}`;
    const memberId = deriveMemberId(folderId, deviceId);
    if (route === 'POST /share' && !this.folders.has(folderId)) {
      this.createFolder(folderId, memberId, body);
    }
    const { folder, member } = this.requireMember(folderId, memberId);
    if (OWNER_ROUTES.includes(route) && !member.isOwner) {
      throw new FakeServerError(403, 'owner_only');
    }

    switch (route) {
      case 'POST /share':
        return { ...buildInvitation(folder), memberId };
      case 'POST /code':
        folder.code = this.issueCode();
        return buildInvitation(folder);
      case 'PATCH /':
        folder.details.name = body.name;
        folder.recordChange();
        return folder.details;
      case 'DELETE /':
        this.folders.delete(folderId);
        return folder.recordChange();
      case 'PATCH /members/me':
        member.displayName = body.displayName;
        folder.recordChange();
        return member;
      case 'DELETE /members/me':
        if (member.isOwner) throw new FakeServerError(409, 'owner_cannot_leave');
        folder.members.delete(memberId);
        return folder.recordChange();
      case 'DELETE /members/{id}':
        if (folder.members.delete(segments[1]!)) folder.code = this.issueCode();
        folder.recordChange();
        return buildInvitation(folder);
      case 'PUT /reps/{id}':
        return folder.putRep(body, member);
      case 'POST /reps/batch':
        return storeBatch(body.reps, (rep: ApiSchemas['RepInput']) => folder.putRep(rep, member));
      case 'PUT /targets/{id}':
        return folder.putTarget(body, member);
      case 'PUT /sessions/{id}':
        return folder.putSession(body);
      case 'POST /sessions/batch':
        return storeBatch(body.sessions, (item: ApiSchemas['Session']) => folder.putSession(item));
      case 'GET /changes': {
        const sinceMs = query.since ? Date.parse(query.since) : 0;
        await folder.waitForChange(sinceMs, (query.timeoutSeconds ?? 0) * 1000);
        this.requireMember(folderId, memberId);
        return folder.readPage(sinceMs, query.limit ?? 1000);
      }
      default:
        throw new FakeServerError(404, 'route_not_found');
    }
  }

  private requireMember(folderId: string, memberId: string) {
    const folder = this.folders.get(folderId);
    const member = folder?.members.get(memberId);
    if (!folder || !member) throw new FakeServerError(404, 'folder_not_found');
    return { folder, member };
  }

  private createFolder(
    folderId: string,
    memberId: string,
    request: Required<ApiSchemas['ShareRequest']>,
  ) {
    const { displayName, ...details } = request;
    const folder = new FakeFolder({ folderId, ...details }, this.issueCode());
    folder.members.set(memberId, { memberId, displayName, isOwner: true });
    this.folders.set(folderId, folder);
  }

  private joinFolder({ code, deviceId, displayName }: ApiSchemas['JoinRequest']) {
    const normalizedCode = joinCodeSchema.safeParse(code).data;
    const folder = [...this.folders.values()].find((item) => item.code === normalizedCode);
    if (!folder) throw new FakeServerError(404, 'folder_not_found');
    const memberId = deriveMemberId(folder.details.folderId, deviceId);
    const isOwner = folder.members.get(memberId)?.isOwner ?? false;
    folder.members.set(memberId, { memberId, displayName, isOwner });
    folder.recordChange();
    return { ...folder.details, memberId };
  }

  private issueCode() {
    this.issuedCodeCount += 1;
    return `GYM${String(this.issuedCodeCount).padStart(3, '0')}`;
  }
}
