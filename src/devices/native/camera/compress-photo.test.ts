import {MAX_PHOTO_BYTES} from '../../camera';
import {compressPhoto} from './compress-photo';

/** Its JPEG takes `bytesPerPixel` at quality 100, and less in proportion. */
function createImage(width, height, bytesPerPixel, images = []) {
  const image = {
    width,
    height,
    images,
    dispose: jest.fn(),
    resizeAsync: async (newWidth, newHeight) =>
      createImage(newWidth, newHeight, bytesPerPixel, images),
    toEncodedImageDataAsync: async (_format, quality) => ({
      buffer: new ArrayBuffer((width * height * bytesPerPixel * quality) / 100),
    }),
  };
  images.push(image);
  return image;
}

test.each([0.1, 0.4, 3])(
  'fits a photo of %d bytes per pixel in the limit',
  async bytesPerPixel => {
    const jpeg = await compressPhoto(createImage(1440, 1920, bytesPerPixel));
    expect(jpeg.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  },
);

test.each([
  [1440, 1920, {width: 960, height: 1280}],
  [640, 480, {width: 640, height: 480}],
])('resizes %ix%i to %j', async (width, height, expectedSize) => {
  const source = createImage(width, height, 0.1);
  await compressPhoto(source);
  expect(source.images.at(-1)).toMatchObject(expectedSize);
});

test('disposes every image when it fails', async () => {
  const source = createImage(1440, 1920, 10);
  await expect(compressPhoto(source)).rejects.toThrow('does not fit');
  for (const image of source.images) {
    expect(image.dispose).toHaveBeenCalledTimes(1);
  }
});
