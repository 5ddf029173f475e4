import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { toPng } from 'html-to-image';

import type { DeviceServices } from '@/lib/device/deviceServices';

import type { Fault } from '../previewOptions';
import { createTextFile, deleteCreatedFiles, downloadFile, pickFile } from './browserFiles';
import { injectStorageFaults } from './injectStorageFaults';

/** Stand-ins for the phone: the pointer is the tilt sensor, and a shared file is a download. */
export function createBrowserDevice(activeFaults: Set<Fault>): DeviceServices {
  return {
    storage: injectStorageFaults(createAsyncStorage('backspot'), activeFaults),
    createUuid: () => crypto.randomUUID(),
    subscribeToNetwork(listener) {
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState);
      window.addEventListener('offline', reportState);
      reportState();
      return () => {
        window.removeEventListener('online', reportState);
        window.removeEventListener('offline', reportState);
      };
    },
    playHaptic: (effect) => console.debug(`Haptic effect: ${effect}`),
    subscribeToTilt(listener) {
      const reportTilt = ({ clientX, clientY }: MouseEvent): void =>
        listener({ x: clientX / window.innerWidth - 0.5, y: clientY / window.innerHeight - 0.5 });
      window.addEventListener('mousemove', reportTilt);
      return () => window.removeEventListener('mousemove', reportTilt);
    },
    keepScreenAwake() {
      console.debug('Keep-awake activated');
      return () => console.debug('Keep-awake released');
    },
    // In react-native-web, a View's ref is its DOM element.
    captureView: (view, { widthPx, heightPx }) =>
      toPng(view as unknown as HTMLElement, {
        canvasWidth: widthPx,
        canvasHeight: heightPx,
        pixelRatio: 1,
      }),
    async saveImageToPhotos(uri) {
      if (activeFaults.has('photosDenied')) return 'permission_denied';
      await downloadFile(uri, 'png');
      return 'saved';
    },
    async copyImage(uri) {
      const response = await fetch(uri);
      await navigator.clipboard.write([new ClipboardItem({ 'image/png': response.blob() })]);
    },
    copyText: (text) => navigator.clipboard.writeText(text),
    shareFile: downloadFile,
    shareText: (text) => navigator.clipboard.writeText(text),
    createTextFile,
    deleteCreatedFiles,
    pickFile,
    openSystemSettings: async () => window.alert("On a phone, this opens Backspot's settings."),
  };
}
