import { ImageManipulator } from 'expo-image-manipulator';
import { deviceImageCompressor } from './image-compressor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPhoto(width: number, height: number) {
  const createImage = (uri: string) => ({
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri }),
    release: jest.fn(),
  });
  const original = createImage('original.jpg');
  const resized = createImage('resized.jpg');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    resize: jest.fn(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, original, resized };
}

test.each([
  [3024, 4032, { height: 2400 }],
  [4032, 3024, { width: 2400 }],
])('scales the long edge of a %i × %i photo to 2400', async (width, height, expectedSize) => {
  const { context } = mockPhoto(width, height);

  expect(await deviceImageCompressor.compressPhoto('photo.heic')).toBe('resized.jpg');
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('converts a small photo to JPEG without enlarging it', async () => {
  const { context, original } = mockPhoto(1200, 1600);

  await deviceImageCompressor.compressPhoto('photo.heic');

  expect(context.resize).not.toHaveBeenCalled();
  expect(original.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('releases the native images when saving fails', async () => {
  const nativeObjects = mockPhoto(3024, 4032);
  nativeObjects.resized.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(deviceImageCompressor.compressPhoto('photo.heic')).rejects.toThrow('Disk full');

  Object.values(nativeObjects).forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
});
