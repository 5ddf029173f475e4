import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/components/App';

import { parsePreviewUrl } from './previewOptions';
import { loadSampleData } from './sampleData';
import { createBrowserDevice } from './standIns/createBrowserDevice';

const DEFAULT_API_URL = 'http://localhost:3000';

async function startPreview(): Promise<void> {
  const { options, routeUrl } = parsePreviewUrl(window.location.href);
  // A reload keeps the stored data and the API URL, and does not load the sample again.
  window.history.replaceState(null, '', routeUrl);
  if (options.apiUrl) sessionStorage.setItem('apiUrl', options.apiUrl);
  const api = { baseUrl: sessionStorage.getItem('apiUrl') ?? DEFAULT_API_URL };

  window.previewFaults = new Set();
  const device = createBrowserDevice(window.previewFaults);
  window.previewStorage = device.storage;
  if (options.sample) await loadSampleData(options.sample, device);
  for (const fault of options.faults ?? []) window.previewFaults.add(fault);

  registerRootComponent(() => createElement(App, { device, api, initialUrl: routeUrl }));
}

void startPreview();
