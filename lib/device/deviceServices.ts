import type { View } from 'react-native';

import type { Outcome } from '@/types/outcome';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. `setMany` is atomic. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export type HapticEffect = Outcome | 'selection' | 'card_earned' | 'error';

/** Gravity in g along the screen's axes: `x` grows to the right and `y` grows downward. */
export interface TiltReading {
  x: number;
  y: number;
}

export type SharedFileType = 'csv' | 'png' | 'backup';

export interface TextFileWriter {
  /** Appends `text` as UTF-8. */
  append(text: string): Promise<void>;
  /** Closes the file and returns its URI. */
  close(): Promise<string>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Everything that the app needs from the phone. Each entry point passes its own implementation. */
export interface DeviceServices {
  storage: KeyValueStorage;
  createUuid(): string;
  /** Calls `listener` with the current connection state, then with each change. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Never throws and never delays the caller. */
  playHaptic(effect: HapticEffect): void;
  subscribeToTilt(listener: (reading: TiltReading) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Renders a mounted view to a PNG of the given size and returns its URI. */
  captureView(view: View, size: { widthPx: number; heightPx: number }): Promise<string>;
  saveImageToPhotos(uri: string): Promise<'saved' | 'permission_denied'>;
  copyImage(uri: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Resolves when the share sheet closes, also when the user cancels it. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Creates an empty file named `fileName` in the cache directory, replacing any older one. */
  createTextFile(fileName: string): Promise<TextFileWriter>;
  /** Deletes every file that `createTextFile` created. */
  deleteCreatedFiles(): Promise<void>;
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  openSystemSettings(): Promise<void>;
}
