import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { imageResizer } from '../../src/device/imageResizer';
import { photoPicker } from '../../src/device/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('photoPicker', () => {
  test('reports a denied camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
    expect(await photoPicker.requestPermission('camera')).toBe(false);
  });

  test('counts limited library access as granted', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, accessPrivileges: 'limited' });
    expect(await photoPicker.requestPermission('library')).toBe(true);
  });

  test('returns the picked URI', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a.heic' }] });
    expect(await photoPicker.pickImage('camera')).toBe('file:///cache/a.heic');
  });

  test('returns null when cancelled', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.pickImage('library')).toBeNull();
  });

  test('passes a failure on', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));
    await expect(photoPicker.pickImage('camera')).rejects.toThrow('Camera not available');
  });

  test.each([null, { code: 'ERR', message: 'failed' }])('has no pending image for the result %j', async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photoPicker.getPendingImage()).toBeNull();
  });
});

describe('imageResizer', () => {
  const mockImage = (width, height) => {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })),
    };
    const context = { release: jest.fn(), renderAsync: async () => image, resize: jest.fn(() => context) };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { image, context };
  };
  const resizeImage = () => imageResizer.resizeImage('file:///cache/a.heic', { maxSide: 1600, quality: 0.8 });

  test.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [3000, 4000, [[{ height: 1600 }]]],
    [800, 600, []],
  ])('resizes %d by %d with %j', async (width, height, expectedCalls) => {
    const { context } = mockImage(width, height);
    await resizeImage();
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('encodes even a small image again, which drops its metadata', async () => {
    const { image } = mockImage(800, 600);
    await resizeImage();
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('releases its native objects after a failure', async () => {
    const { image, context } = mockImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('No space'));
    await expect(resizeImage()).rejects.toThrow('No space');
    expect([context.release.mock.calls.length, image.release.mock.calls.length]).toEqual([1, 1]);
  });
});
