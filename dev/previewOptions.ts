import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/device/deviceServices';

const faultSchema = z.enum(['slowStorage', 'failingReads', 'failingWrites', 'photosDenied']);
export type Fault = z.infer<typeof faultSchema>;

export interface PreviewOptions {
  /** The sample data set to load when no profile is stored. */
  sample?: string;
  faults?: Fault[];
  apiUrl?: string;
}

declare global {
  interface Window {
    /** The active faults; add or delete one to switch it at run time. */
    previewFaults: Set<Fault>;
    previewStorage: KeyValueStorage;
  }
}

const PARAMETER_NAMES = ['sample', 'fault', 'apiUrl'];

/** Returns `route` with the query parameters that `parsePreviewUrl` reads. */
export function createPreviewPath(
  route: string,
  { sample, faults = [], apiUrl }: PreviewOptions,
): string {
  const [pathname, query] = route.split('?');
  const parameters = new URLSearchParams(query);
  if (sample) parameters.set('sample', sample);
  if (apiUrl) parameters.set('apiUrl', apiUrl);
  for (const fault of faults) parameters.append('fault', fault);
  return `${pathname}?${parameters}`;
}

/** Splits `href` into the preview's options and the URL that the app's router gets. */
export function parsePreviewUrl(href: string): { options: PreviewOptions; routeUrl: URL } {
  const routeUrl = new URL(href);
  const { searchParams } = routeUrl;
  const options = {
    sample: searchParams.get('sample') ?? undefined,
    faults: z.array(faultSchema).parse(searchParams.getAll('fault')),
    apiUrl: searchParams.get('apiUrl') ?? undefined,
  };
  for (const name of PARAMETER_NAMES) searchParams.delete(name);
  return { options, routeUrl };
}
