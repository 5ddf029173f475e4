import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { setImageAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Accelerometer } from 'expo-sensors';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { OUTCOMES } from '@/types/outcome';

import { nativeDevice } from './nativeDevice';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: (databaseName) => ({ databaseName }),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setImage: jest.fn(),
  setString: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ setImageAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IMAGE_URI = 'file:///cache/card.png';
const IMAGE_SIZE = { widthPx: 1080, heightPx: 1920 };

const [netInfoConfiguration] = jest.mocked(NetInfo.configure).mock.lastCall;

beforeEach(() => jest.clearAllMocks());

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

it('stores data in a named database instead of the legacy store', () => {
  expect(nativeDevice.storage).toEqual(createAsyncStorage('backspot'));
});

describe('subscribeToNetwork', () => {
  it('disables the reachability probe', () => {
    expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    nativeDevice.subscribeToNetwork(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });
    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});

describe('playHaptic', () => {
  it('plays a different effect for each outcome', () => {
    for (const outcome of OUTCOMES) nativeDevice.playHaptic(outcome);
    const effects = [
      ...jest.mocked(impactAsync).mock.calls,
      ...jest.mocked(notificationAsync).mock.calls,
    ].flat();
    expect(new Set(effects).size).toBe(OUTCOMES.length);
  });

  it('handles the rejection of an unsupported effect', () => {
    const rejection = Promise.reject(new Error('unsupported effect'));
    const handleRejection = jest.spyOn(rejection, 'catch');
    jest.mocked(impactAsync).mockReturnValueOnce(rejection);
    nativeDevice.playHaptic('hit');
    expect(handleRejection).toHaveBeenCalled();
  });
});

describe('subscribeToTilt', () => {
  it('reports gravity toward the bottom right corner as positive x and y', () => {
    const listener = jest.fn();
    nativeDevice.subscribeToTilt(listener);
    const measurement = Platform.select({ ios: { x: 0.6, y: -0.8 }, android: { x: -0.6, y: 0.8 } });
    jest.mocked(Accelerometer.addListener).mock.lastCall[0](measurement);
    expect(listener).toHaveBeenCalledWith({ x: 0.6, y: 0.8 });
  });

  it('stops the sensor on unsubscribe', () => {
    const remove = jest.fn();
    jest.mocked(Accelerometer.addListener).mockReturnValue({ remove });
    const unsubscribe = nativeDevice.subscribeToTilt(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('keepScreenAwake', () => {
  it('releases only the lock that the same call took', () => {
    const releaseFirstLock = nativeDevice.keepScreenAwake();
    nativeDevice.keepScreenAwake();
    releaseFirstLock();
    const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
  });
});

describe('captureView', () => {
  it('gives the size in points on iOS and in pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    const view = {};
    await nativeDevice.captureView(view, IMAGE_SIZE);
    const expectedSize = Platform.select({
      ios: { width: 360, height: 640 },
      android: { width: 1080, height: 1920 },
    });
    expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', ...expectedSize });
  });

  it('returns a file URI', async () => {
    jest
      .mocked(captureRef)
      .mockResolvedValue(Platform.select({ ios: '/cache/card.png', android: IMAGE_URI }));
    expect(await nativeDevice.captureView({}, IMAGE_SIZE)).toBe(IMAGE_URI);
  });
});

describe('saveImageToPhotos', () => {
  beforeEach(() => jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true }));

  it('asks for write-only access', async () => {
    await nativeDevice.saveImageToPhotos(IMAGE_URI);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  });

  it('creates an asset when access is granted', async () => {
    expect(await nativeDevice.saveImageToPhotos(IMAGE_URI)).toBe('saved');
    expect(Asset.create).toHaveBeenCalledWith(IMAGE_URI);
  });

  it('creates no asset when access is denied', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });
    expect(await nativeDevice.saveImageToPhotos(IMAGE_URI)).toBe('permission_denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });
});

describe('the clipboard', () => {
  it('gets an image as base64 through the library that supports the platform', async () => {
    const file = new File(Paths.cache, 'card.png');
    file.write('png');
    await nativeDevice.copyImage(file.uri);
    const setImage = Platform.select({ ios: Clipboard.setImage, android: setImageAsync });
    expect(setImage).toHaveBeenCalledWith(btoa('png'));
  });

  it('gets text', async () => {
    await nativeDevice.copyText('K7M4QX');
    expect(Clipboard.setString).toHaveBeenCalledWith('K7M4QX');
  });
});

describe('shareFile', () => {
  it.each([
    ['csv', 'text/csv', 'public.comma-separated-values-text'],
    ['png', 'image/png', 'public.png'],
    ['backup', 'application/octet-stream', 'public.data'],
  ])('describes a %s file to both platforms', async (type, mimeType, UTI) => {
    await nativeDevice.shareFile('file:///cache/shared', type);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared', { mimeType, UTI });
  });

  it('opens a second share sheet only after the first has closed', async () => {
    let closeSheet;
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
    const shares = [
      nativeDevice.shareFile(IMAGE_URI, 'png'),
      nativeDevice.shareFile(IMAGE_URI, 'png'),
    ];
    await flushPromises();
    expect(shareAsync).toHaveBeenCalledTimes(1);

    closeSheet();
    await Promise.all(shares);
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});

it('shares text through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await nativeDevice.shareText('Join with K7M4QX');
  expect(share).toHaveBeenCalledWith({ message: 'Join with K7M4QX' });
});

it("opens the app's page in the system settings", async () => {
  await nativeDevice.openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
