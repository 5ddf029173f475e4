import type { PickedFile, SharedFileType, TextFileWriter } from '@/lib/device/deviceServices';

const fileNamesByUri = new Map<string, string>();

export async function createTextFile(fileName: string): Promise<TextFileWriter> {
  const parts: string[] = [];
  return {
    async append(text) {
      parts.push(text);
    },
    async close() {
      const uri = URL.createObjectURL(new Blob(parts));
      fileNamesByUri.set(uri, fileName);
      return uri;
    },
  };
}

export async function deleteCreatedFiles(): Promise<void> {
  for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
  fileNamesByUri.clear();
}

export async function downloadFile(uri: string, type: SharedFileType): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileNamesByUri.get(uri) ?? `backspot.${type}`;
  link.click();
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}
