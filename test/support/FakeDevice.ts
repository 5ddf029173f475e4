import { randomUUID } from 'node:crypto';

import type {
  DeviceServices,
  HapticEffect,
  PickedFile,
  SharedFileType,
  TiltReading,
} from '@/lib/device/deviceServices';

import { MemoryStorage } from './MemoryStorage';

/** Records what the app asks of the phone. Methods are bound, as the real ones are. */
export class FakeDevice implements DeviceServices {
  haptics: HapticEffect[] = [];
  /** The text of each created file by URI. */
  files = new Map<string, string>();
  capturedImages: { uri: string; widthPx: number; heightPx: number }[] = [];
  savedPhotoUris: string[] = [];
  sharedFiles: { uri: string; type: SharedFileType; text?: string }[] = [];
  sharedTexts: string[] = [];
  clipboard: { text: string } | { imageUri: string } | null = null;
  keepAwakeCount = 0;
  openSettingsCount = 0;
  hasPhotoPermission = true;
  /** What the picker returns; null is a cancelled picker. */
  pickedFile: PickedFile | null = null;
  tiltListeners = new Set<(reading: TiltReading) => void>();

  private isOnline = true;
  private networkListeners = new Set<(isOnline: boolean) => void>();

  constructor(public storage = new MemoryStorage()) {}

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.networkListeners) listener(isOnline);
  }

  emitTilt(reading: TiltReading) {
    for (const listener of this.tiltListeners) listener(reading);
  }

  setPickedFile(name: string, text: string) {
    this.pickedFile = { name, sizeBytes: Buffer.byteLength(text), readText: async () => text };
  }

  createUuid = () => randomUUID();

  subscribeToNetwork = (listener: (isOnline: boolean) => void) => {
    this.networkListeners.add(listener);
    listener(this.isOnline);
    return () => void this.networkListeners.delete(listener);
  };

  playHaptic = (effect: HapticEffect) => {
    this.haptics.push(effect);
  };

  subscribeToTilt = (listener: (reading: TiltReading) => void) => {
    this.tiltListeners.add(listener);
    return () => void this.tiltListeners.delete(listener);
  };

  keepScreenAwake = () => {
    this.keepAwakeCount += 1;
    return () => {
      this.keepAwakeCount -= 1;
    };
  };

  captureView: DeviceServices['captureView'] = async (_view, size) => {
    const uri = `file:///cache/capture-${this.capturedImages.length + 1}.png`;
    this.capturedImages.push({ uri, ...size });
    return uri;
  };

  saveImageToPhotos: DeviceServices['saveImageToPhotos'] = async (uri) => {
    if (!this.hasPhotoPermission) return 'permission_denied';
    this.savedPhotoUris.push(uri);
    return 'saved';
  };

  copyImage = async (imageUri: string) => {
    this.clipboard = { imageUri };
  };

  copyText = async (text: string) => {
    this.clipboard = { text };
  };

  shareFile = async (uri: string, type: SharedFileType) => {
    this.sharedFiles.push({ uri, type, text: this.files.get(uri) });
  };

  shareText = async (text: string) => {
    this.sharedTexts.push(text);
  };

  createTextFile = async (fileName: string) => {
    const uri = `file:///cache/${fileName}`;
    this.files.set(uri, '');
    return {
      append: async (text: string) => void this.files.set(uri, this.files.get(uri) + text),
      close: async () => uri,
    };
  };

  deleteCreatedFiles = async () => this.files.clear();

  pickFile = async () => this.pickedFile;

  openSystemSettings = async () => {
    this.openSettingsCount += 1;
  };
}
