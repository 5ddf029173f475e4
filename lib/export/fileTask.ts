import { formatISO } from 'date-fns/formatISO';
import deburr from 'lodash/deburr';

import type { DeviceServices } from '@/lib/device/deviceServices';
import { RuleViolationError } from '@/lib/services/errors';

/** Receives a fraction from 0 to 1. The task awaits the result, so the caller can yield to the UI. */
export type ReportProgress = (fraction: number) => Promise<void> | void;

export interface FileTaskOptions {
  device: Pick<DeviceServices, 'createTextFile' | 'shareFile'>;
  reportProgress?: ReportProgress;
}

/** "backspot-senior-coed-5-2027-01-09.csv". Of `subject`, only ASCII letters and digits are kept. */
export function createFileName(subject: string, now: Date, extension: string): string {
  const words = deburr(subject).match(/[a-z0-9]+/gi) ?? [];
  const date = formatISO(now, { representation: 'date' });
  return `${['backspot', ...words, date].join('-')}.${extension}`.toLowerCase();
}

function throwWriteError(): never {
  throw new RuleViolationError(
    'Couldn’t write the file. Your phone may be out of space. Free some up and try again.',
  );
}

/** Creates a file, lets `writeContent` append to it, and returns its URI. */
export async function writeTextFile(
  device: FileTaskOptions['device'],
  fileName: string,
  writeContent: (append: (text: string) => Promise<void>) => Promise<void>,
): Promise<string> {
  const writer = await device.createTextFile(fileName).catch(throwWriteError);
  try {
    await writeContent((text) => writer.append(text).catch(throwWriteError));
  } catch (error) {
    await writer.close();
    throw error;
  }
  return writer.close();
}
