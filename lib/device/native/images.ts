import Clipboard from '@react-native-clipboard/clipboard';
import { setImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function captureView(
  view: View,
  { widthPx, heightPx }: { widthPx: number; heightPx: number },
): Promise<string> {
  if (Platform.OS === 'android') {
    return captureRef(view, { format: 'png', width: widthPx, height: heightPx });
  }
  // iOS takes the size in points and returns a path without a scheme.
  const scale = PixelRatio.get();
  const path = await captureRef(view, {
    format: 'png',
    width: widthPx / scale,
    height: heightPx / scale,
  });
  return `file://${path}`;
}

export async function saveImageToPhotos(uri: string): Promise<'saved' | 'permission_denied'> {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, []);
  if (!granted) return 'permission_denied';
  await Asset.create(uri);
  return 'saved';
}

export async function copyImage(uri: string): Promise<void> {
  const base64Image = await new File(uri).base64();
  // Clipboard.setImage does nothing on Android.
  if (Platform.OS === 'android') await setImageAsync(base64Image);
  else Clipboard.setImage(base64Image);
}
