import { screen } from '@testing-library/react-native';

import { renderWithReps } from '@/test/support/cardScreens';
import { pressControl } from '@/test/support/interactions';

let device;

beforeEach(async () => {
  ({ device } = await renderWithReps('/card/totalReps-1', { hit: 1 }));
});

test.each(['Share', 'Save to photos', 'Copy image'])('%s captures 1080 × 1920', async (label) => {
  await pressControl(label);
  expect(device.capturedImages).toMatchObject([{ widthPx: 1080, heightPx: 1920 }]);
});

test('Save adds the image to the photo library and says so', async () => {
  await pressControl('Save to photos');
  expect(device.savedPhotoUris).toEqual([device.capturedImages[0].uri]);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('Share passes the image to the share sheet, also without photo access', async () => {
  device.hasPhotoPermission = false;
  await pressControl('Share');
  expect(device.sharedFiles).toEqual([{ uri: device.capturedImages[0].uri, type: 'png' }]);
});

test('the explanation of denied photo access opens the system settings', async () => {
  device.hasPhotoPermission = false;
  await pressControl('Save to photos');
  await pressControl('Open Settings');
  expect(device.openSettingsCount).toBe(1);
});

test.each([
  ['captureView', 'Share', /^Couldn’t create the image/],
  ['saveImageToPhotos', 'Save to photos', /^Couldn’t save to your photos/],
  ['copyImage', 'Copy image', /^Couldn’t copy the image/],
  ['shareFile', 'Share', /^Couldn’t open sharing/],
])('a rejected %s is reported', async (method, label, expectedMessage) => {
  jest.spyOn(device, method).mockRejectedValueOnce(new Error(`${method} failed`));
  await pressControl(label);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an action can be retried after a failure', async () => {
  jest.spyOn(device, 'captureView').mockRejectedValueOnce(new Error('captureView failed'));
  await pressControl('Save to photos');
  await pressControl('Save to photos');
  expect(device.savedPhotoUris).toHaveLength(1);
});

test('a second action is ignored while one is pending', async () => {
  jest.spyOn(device, 'shareFile').mockReturnValueOnce(new Promise(() => {}));
  await pressControl('Share');
  await pressControl('Copy image');
  expect(device.capturedImages).toHaveLength(1);
});

test('text on the exported image ignores the system font size', () => {
  expect(screen.getByText('First Rep', { includeHiddenElements: true })).toHaveProp(
    'allowFontScaling',
    false,
  );
});
