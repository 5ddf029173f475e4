import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { PickedFile, TextFileWriter } from '../deviceServices';

/** Holds every file with reps in it, so that deleting all data can remove them. */
function openTransferDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'transfers');
  directory.create({ idempotent: true });
  return directory;
}

export async function createTextFile(fileName: string): Promise<TextFileWriter> {
  const file = new File(openTransferDirectory(), fileName);
  file.create({ overwrite: true });
  return {
    append: async (text) => file.write(text, { append: true }),
    close: async () => file.uri,
  };
}

export async function deleteCreatedFiles(): Promise<void> {
  openTransferDirectory().delete();
}

export async function pickFile(): Promise<PickedFile | null> {
  // A backup has no registered media type, so the picker offers every file.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(openTransferDirectory(), 'picked-file');
  await new File(asset.uri).move(file, { overwrite: true });
  return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
}
