import { ApiClient } from '@/lib/api/ApiClient';
import { FakeApi } from '@/test/api/FakeApi';
import { RealServer } from '@/test/api/RealServer';

import { defineChangesTests } from './changesContract';
import { createRemoteFolder } from './fixtures';
import { defineMembershipTests } from './membershipContract';
import { defineRecordTests } from './recordsContract';

function defineContractTests(backend: FakeApi | RealServer) {
  const createFolder = () => createRemoteFolder(new ApiClient(backend));
  describe('membership', () => defineMembershipTests(createFolder));
  describe('records', () => defineRecordTests(createFolder));
  describe('changes', () => defineChangesTests(createFolder));
}

describe('the in-memory fake', () => defineContractTests(new FakeApi()));

describe('the real server', () => {
  const server = new RealServer();
  beforeAll(() => server.startProcess());
  afterAll(() => server.killAndDropDatabase());
  defineContractTests(server);
});
