import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createTextFile, deleteCreatedFiles, pickFile } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function writeFile(fileName: string, parts: string[]) {
  const writer = await createTextFile(fileName);
  for (const part of parts) await writer.append(part);
  return new File(await writer.close());
}

function mockPickedDocument(name: string, text: string) {
  const cachedCopy = new File(Paths.cache, 'picker-copy');
  cachedCopy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name, uri: cachedCopy.uri, lastModified: 0 }],
  });
  return cachedCopy;
}

describe('createTextFile', () => {
  it('appends the parts in order', async () => {
    const file = await writeFile('reps.csv', ['Zoë,', 'hit']);
    expect(await file.text()).toBe('Zoë,hit');
  });

  it('replaces an older file of the same name', async () => {
    await writeFile('reps.csv', ['older']);
    const file = await writeFile('reps.csv', ['newer']);
    expect(await file.text()).toBe('newer');
  });
});

describe('deleteCreatedFiles', () => {
  it('deletes an export', async () => {
    const file = await writeFile('reps.csv', ['hit']);
    await deleteCreatedFiles();
    expect(file.exists).toBe(false);
  });

  it('leaves no copy of a picked file', async () => {
    const cachedCopy = mockPickedDocument('backup.jsonl', '{}');
    const pickedFile = await pickFile();
    await deleteCreatedFiles();
    expect(cachedCopy.exists).toBe(false);
    await expect(pickedFile.readText()).rejects.toThrow();
  });
});

describe('pickFile', () => {
  it("returns the document's name, size and text", async () => {
    mockPickedDocument('backup.jsonl', '{}');
    const pickedFile = await pickFile();
    expect(pickedFile).toMatchObject({ name: 'backup.jsonl', sizeBytes: 2 });
    expect(await pickedFile.readText()).toBe('{}');
  });

  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile()).toBeNull();
  });
});
