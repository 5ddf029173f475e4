import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { identifyCaller } from '../src/rules/identity.js';
import { buildRep, buildTarget } from './support/builders.js';
import { addMember, createClient, createOwner } from './support/client.js';
import { callEveryOperation } from './support/scenario.js';
import { startServerProcess } from './support/server-process.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

function sendInvalidRequests({ agent, deviceId, folderId }) {
  return Promise.all([
    agent.post('/folders/join').type('json').send(`{"deviceId": "${deviceId}", Dana}`).expect(400),
    agent.get(`/folders/${folderId}/changes`).query({ since: deviceId }).expect(400),
    agent.get(`/folders/${deviceId}%E0/changes`).expect(400),
    agent.get(`/devices/${deviceId}`).expect(404),
  ]);
}

describe('a device id', () => {
  it('is in no response', async () => {
    const { owner, member, responses } = await callEveryOperation(server);
    const allResponses = [...Object.values(responses), ...(await sendInvalidRequests(owner))];
    const transcript = JSON.stringify(allResponses.map(({ headers, text }) => [headers, text]));
    expect(transcript).toContain(responses.joinFolder.body.memberId);
    expect(transcript).not.toContain(owner.deviceId);
    expect(transcript).not.toContain(member.deviceId);
  });

  it('is in no database table', async () => {
    const owner = await createOwner(server);
    const member = await addMember(owner);
    await member.putRep(buildRep({ loggedBy: member.deviceId })).expect(200);
    await owner.putTarget(buildTarget()).expect(200);
    for (const table of await server.database.introspection.getTables()) {
      const { rows } = await sql`
        select * from ${sql.table(table.name)} as stored_row
        where stored_row::text ~ ${`${owner.deviceId}|${member.deviceId}`}
      `.execute(server.database);
      expect(rows, table.name).toEqual([]);
    }
  });

  it('has a different memberId in each folder', async () => {
    const { url, deviceId, memberId } = await createOwner(server);
    const { body } = await createClient({ url, deviceId }).shareFolder().expect(200);
    expect(body.memberId).not.toBe(memberId);
  });

  it('maps to a stable memberId, on which stored memberships depend', () => {
    const folderId = '11111111-1111-4111-8111-111111111111';
    const deviceId = '22222222-2222-4222-8222-222222222222';
    expect(identifyCaller(folderId, deviceId).memberId).toBe(
      '90b3f6e0-fe98-88c0-91f3-0305c43f6b8a',
    );
  });
});

describe('the log', () => {
  it('has routes but no device id, name, join code or address', async () => {
    const serverProcess = await startServerProcess();
    const { owner, member, responses } = await callEveryOperation(serverProcess);
    await sendInvalidRequests(owner);
    await serverProcess.stopProcess('SIGTERM');

    const log = serverProcess.getOutput();
    const codes = [responses.shareFolder.body.code, responses.replaceCode.body.code];
    const names = ['Dana', 'Samira', 'Varsity'];
    expect(log).toContain('"route":"/folders/:folderId/reps/:repId"');
    for (const value of [owner.deviceId, member.deviceId, ...codes, ...names, '2001:db8']) {
      expect(log).not.toContain(value);
    }
  });
});
