import type {Image} from 'react-native-nitro-image';
import {MAX_PHOTO_BYTES} from '../../camera';

const LONG_SIDES_PX = [1280, 960, 640, 320];
const JPEG_QUALITIES = [75, 55, 40];

async function encodeWithinLimit(image: Image): Promise<Uint8Array | null> {
  for (const quality of JPEG_QUALITIES) {
    const {buffer} = await image.toEncodedImageDataAsync('jpg', quality);
    if (buffer.byteLength <= MAX_PHOTO_BYTES) {
      return new Uint8Array(buffer);
    }
  }
  return null;
}

/** Lowers the quality, then the size, until the JPEG fits. Disposes `source`. */
export async function compressPhoto(source: Image): Promise<Uint8Array> {
  const {width, height} = source;
  const images = [source];
  try {
    for (const longSide of LONG_SIDES_PX) {
      const scale = Math.min(1, longSide / Math.max(width, height));
      const resizedImage = await source.resizeAsync(
        Math.round(width * scale),
        Math.round(height * scale),
      );
      images.push(resizedImage);
      const jpeg = await encodeWithinLimit(resizedImage);
      if (jpeg) {
        return jpeg;
      }
    }
    throw new Error(
      `A ${width}x${height} photo does not fit in ${MAX_PHOTO_BYTES} bytes`,
    );
  } finally {
    // On Android a same-size resize shares the source's bitmap, so no image
    // may be disposed before the last one is encoded.
    images.forEach(image => image.dispose());
  }
}
