import { createBackupText, createSeededServices, readBackupText } from '@/test/support/backups';

import { MAX_BACKUP_BYTES } from './backupFormat';
import { readBackup } from './readBackup';
import { summarizeBackup } from './summarizeBackup';

let text: string;

beforeAll(async () => {
  text = await createBackupText((await createSeededServices()).services);
});

test('the summary counts the reps that are not deleted', async () => {
  expect(summarizeBackup(await readBackupText(text))).toMatchObject({
    displayName: 'Zoë',
    repCount: 6,
    folders: [{ name: 'My Practice', repCount: 6 }],
  });
});

test('a byte order mark and CRLF line endings do not change the result', async () => {
  const windowsText = `\uFEFF${text.replaceAll('\n', '\r\n')}`;
  expect(await readBackupText(windowsText)).toEqual(await readBackupText(text));
});

test('a file that is cut anywhere after its first line is rejected as truncated', async () => {
  for (let length = text.indexOf('\n'); length < text.trimEnd().length; length += 1) {
    await expect(readBackupText(text.slice(0, length))).rejects.toMatchObject({
      reason: 'truncated',
    });
  }
});

test('an empty file is rejected as empty', async () => {
  await expect(readBackupText('')).rejects.toMatchObject({ reason: 'empty' });
});

test.each(['folder,session_start\r\n', '{"format":"other","version":1}', 'null', '\x89PNG\r\n'])(
  'a file that starts with %j is rejected as foreign',
  async (foreignText) => {
    await expect(readBackupText(foreignText)).rejects.toMatchObject({ reason: 'foreign' });
  },
);

test('a later version is rejected as newer, whatever follows its first line', async () => {
  const newerText = '{"format":"backspot-backup","version":2}\nunknown content';
  await expect(readBackupText(newerText)).rejects.toMatchObject({ reason: 'newer' });
});

test('an oversized file is rejected with the limit, without being read', async () => {
  const file = { name: 'video.mov', sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };
  await expect(readBackup(file)).rejects.toThrow('300,000 reps and 40 MB');
  expect(file.readText).not.toHaveBeenCalled();
});

test('a file that cannot be read as text is rejected as unreadable', async () => {
  const readText = () => Promise.reject(new Error('Invalid UTF-8'));
  await expect(readBackup({ name: 'photo.jpg', sizeBytes: 10, readText })).rejects.toMatchObject({
    reason: 'unreadable',
  });
});

test('a missing line is detected', async () => {
  const lines = text.split('\n').filter((_, index) => index !== 4);
  await expect(readBackupText(lines.join('\n'))).rejects.toThrow('It has 9 lines, not 10.');
});

test.each([
  [
    'an empty display name',
    '"displayName":"Zoë"',
    '"displayName":" "',
    'line 2 (settings.displayName)',
  ],
  ['two equal labels', '"Stuck"', '"bobble"', 'line 2 (settings.labels.hit)'],
  ['U+0000 in a folder name', 'My Practice', 'My\\u0000', 'line 3 (name)'],
  ['a target name over 40 characters', 'Center', 'x'.repeat(41), 'line 3 (targets.0.name)'],
  ['invalid JSON', '{"type":"session"', '{type:"session"', 'line 4.'],
  ['a lone surrogate in a logger name', '["Zoë"]', '["\\ud800"]', 'line 5 (loggerNames.0)'],
  ['an unknown outcome', '"major_fall",', '"faceplant",', 'line 5 (rows.2.2)'],
  ['an index outside targetIds', '"bobble",0', '"bobble",9', 'line 5.'],
])('%s is rejected with its location', async (_, original, replacement, location) => {
  await expect(readBackupText(text.replace(original, replacement))).rejects.toThrow(location);
});

test('an activeFolderId that names no folder is rejected as damaged', async () => {
  const editedText = text.replace(/("activeFolderId":")\w+/, '$1ffffffff');
  await expect(readBackupText(editedText)).rejects.toMatchObject({ reason: 'damaged' });
});
