import Papa from 'papaparse';

import type { ServiceContext } from '@/lib/services/context';
import { deleteReps } from '@/lib/services/deleteReps';
import { createFolder, renameFolder } from '@/lib/services/folders';
import { updateProfile } from '@/lib/services/profile';
import { updateTarget } from '@/lib/services/targets';
import { createTestServices } from '@/test/support/createTestServices';
import { FakeDevice } from '@/test/support/FakeDevice';
import { buildSessionRecords, storeRecords } from '@/test/support/storeRecords';
import { DEFAULT_LABELS } from '@/types/profile';

import { type CsvSelection, exportCsv } from './exportCsv';

const NOW = new Date('2027-01-09T18:00:00-06:00');

async function exportText(services: ServiceContext, selection: CsvSelection = {}) {
  const device = new FakeDevice();
  await exportCsv(services, { ...selection, device });
  return device.sharedFiles[0]!.text!;
}

/** Fails when a row's cell count differs from the header's. */
async function exportRows(services: ServiceContext, selection?: CsvSelection) {
  const text = await exportText(services, selection);
  const result = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  expect(result.errors).toEqual([]);
  return result.data;
}

async function createServicesWithHit(targetName = 'Lib') {
  const seeded = await createTestServices({ now: NOW });
  const targetId = await seeded.addTarget(targetName);
  return { ...seeded, targetId, reps: await seeded.logOutcomes(targetId, ['hit']) };
}

test('the file is a byte order mark, the header and one CRLF-terminated row a rep', async () => {
  const { services, targetId, logOutcomes, advanceMinutes } = await createServicesWithHit();
  advanceMinutes(5);
  await logOutcomes(targetId, ['building_fall']);

  expect(await exportText(services)).toBe(
    '\uFEFFfolder,session_start,timestamp,target,kind,outcome,label,logged_by\r\n' +
      'My Practice,2027-01-09T18:00:00.000-06:00,2027-01-09T18:00:00.000-06:00,Lib,skill,hit,Hit,Sam\r\n' +
      'My Practice,2027-01-09T18:00:00.000-06:00,2027-01-09T18:05:00.000-06:00,Lib,skill,building_fall,Building fall,Sam\r\n',
  );
});

test.each(['Lib, left', '"A" team', 'Zoë 🎀', 'Lib\nleft', '360', '1-leg'])(
  'the target name %j stays intact',
  async (name) => {
    const { services } = await createServicesWithHit(name);
    expect(await exportRows(services)).toMatchObject([{ target: name, logged_by: 'Sam' }]);
  },
);

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\nLib', '＝1+1', '2-2-1', '1/2'])(
  'the target name %j is escaped so that a spreadsheet keeps it as text',
  async (name) => {
    const { services } = await createServicesWithHit(name);
    expect(await exportRows(services)).toMatchObject([{ target: `'${name}` }]);
  },
);

test('a formula is escaped in every column that holds typed text', async () => {
  const { services, folderId, addTarget, logOutcomes } = await createTestServices({
    mode: 'coach',
    displayName: '=A1',
  });
  await renameFolder(services, { folderId, name: '=A2' });
  await updateProfile(services, { labels: { ...DEFAULT_LABELS, hit: '=A3' } });
  await logOutcomes(await addTarget('Center'), ['hit'], await addTarget('=A4', 'skill'));

  expect(await exportRows(services, { includeSkills: true })).toMatchObject([
    { logged_by: "'=A1", folder: "'=A2", label: "'=A3", skill: "'=A4" },
  ]);
});

test('a deleted rep is left out', async () => {
  const { services, folderId, targetId, logOutcomes } = await createServicesWithHit();
  await deleteReps(services, { folderId, reps: await logOutcomes(targetId, ['bobble']) });
  expect(await exportRows(services)).toMatchObject([{ outcome: 'hit' }]);
});

test('the reps of an archived target are exported', async () => {
  const { services, folderId, targetId } = await createServicesWithHit();
  await updateTarget(services, { folderId, targetId, archived: true });
  expect(await exportRows(services)).toMatchObject([{ target: 'Lib' }]);
});

test('a rep whose target has not synced is exported with an empty target', async () => {
  const { services, folderId } = await createTestServices();
  await storeRecords(services, folderId, buildSessionRecords(NOW.toISOString(), 1));
  expect(await exportRows(services)).toMatchObject([{ target: '', kind: '', outcome: 'hit' }]);
});

describe('with one tagged and one untagged rep', () => {
  async function createTaggedServices() {
    const { services, addTarget, logOutcomes } = await createTestServices({ mode: 'coach' });
    const groupId = await addTarget('Center');
    await logOutcomes(groupId, ['hit'], await addTarget('Lib', 'skill'));
    await logOutcomes(groupId, ['hit']);
    return services;
  }

  test('the default export still has eight columns', async () => {
    const [row] = await exportRows(await createTaggedServices());
    expect(Object.keys(row!)).toHaveLength(8);
  });

  test('includeSkills adds the skill as the ninth column', async () => {
    const rows = await exportRows(await createTaggedServices(), { includeSkills: true });
    expect(rows.map((row) => Object.entries(row)[8])).toEqual([
      ['skill', 'Lib'],
      ['skill', ''],
    ]);
  });
});

test('folderId limits the export to that folder', async () => {
  const { services, folderId } = await createServicesWithHit();
  const otherFolder = await createFolder(services, 'Camp');
  await storeRecords(services, otherFolder.id, buildSessionRecords(NOW.toISOString(), 1));
  expect(await exportRows(services, { folderId })).toMatchObject([{ folder: 'My Practice' }]);
});

test('rows are in time order when sessions of two folders overlap across batches', async () => {
  const { services, folderId } = await createTestServices();
  const { id: otherId } = await createFolder(services, 'Camp');
  await storeRecords(services, folderId, buildSessionRecords('2027-01-09T18:10:00.500Z', 2100));
  await storeRecords(services, otherId, buildSessionRecords('2027-01-09T18:00:00.000Z', 2100));
  await storeRecords(services, folderId, buildSessionRecords('2027-01-02T18:00:00.000Z', 5));

  const timestamps = (await exportRows(services)).map((row) => row.timestamp);
  expect(timestamps).toHaveLength(4205);
  expect(timestamps).toEqual([...timestamps].sort());
});

test('a long history is written in pieces, each followed by a progress report', async () => {
  const { services, folderId } = await createTestServices();
  await storeRecords(services, folderId, buildSessionRecords('2027-01-08T18:00:00.000Z', 2000));
  await storeRecords(services, folderId, buildSessionRecords('2027-01-09T18:00:00.000Z', 2000));
  const device = new FakeDevice();
  const reports: unknown[] = [];

  await exportCsv(services, {
    device,
    reportProgress: (fraction) => {
      const [text] = device.files.values();
      reports.push({ fraction, rowCount: text!.match(/,hit,/g)?.length });
    },
  });

  expect(reports).toEqual([
    { fraction: 0.5, rowCount: 2000 },
    { fraction: 1, rowCount: 4000 },
  ]);
});

test('no file is created when no rep remains', async () => {
  const { services, folderId, reps } = await createServicesWithHit();
  await deleteReps(services, { folderId, reps });
  const device = new FakeDevice();

  expect(await exportCsv(services, { device })).toBe('no_reps');
  expect(device.files.size).toBe(0);
});

test('the file name holds only the letters and digits of the folder name', async () => {
  const { services, folderId } = await createServicesWithHit();
  await renameFolder(services, { folderId, name: '../Zoë 🎀 L5' });
  const device = new FakeDevice();
  await exportCsv(services, { folderId, device });
  expect(device.sharedFiles[0]?.uri).toBe('file:///cache/backspot-zoe-l5-2027-01-09.csv');
});

test('a file that could not be written in full is not shared', async () => {
  const { services } = await createServicesWithHit();
  const device = new FakeDevice();
  device.createTextFile = async () => ({
    append: () => Promise.reject(new Error('ENOSPC')),
    close: async () => 'file:///cache/partial.csv',
  });

  await expect(exportCsv(services, { device })).rejects.toThrow('out of space');
  expect(device.sharedFiles).toEqual([]);
});
