import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import type { DeviceServices } from '../deviceServices';
import { createTextFile, deleteCreatedFiles, pickFile } from './files';
import { playHaptic } from './haptics';
import { captureView, copyImage, saveImageToPhotos } from './images';
import { keepScreenAwake } from './keepAwake';
import { subscribeToNetwork } from './network';
import { shareFile, shareText } from './sharing';
import { subscribeToTilt } from './tilt';

export const nativeDevice: DeviceServices = {
  storage: createAsyncStorage('backspot'),
  createUuid: randomUUID,
  subscribeToNetwork,
  playHaptic,
  subscribeToTilt,
  keepScreenAwake,
  captureView,
  saveImageToPhotos,
  copyImage,
  copyText: async (text) => Clipboard.setString(text),
  shareFile,
  shareText,
  createTextFile,
  deleteCreatedFiles,
  pickFile,
  openSystemSettings: openSettings,
};
