import {Image, StyleSheet} from 'react-native';
import {createCameraStandIn} from '../camera';

const PHOTO_WIDTH = 480;
const PHOTO_HEIGHT = 640;

/** Draws a sales slip on a table and returns it as a JPEG data URL. */
function drawScene(caption: string, tableHue: number): string {
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_WIDTH;
  canvas.height = PHOTO_HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas.getContext("2d") returned null');
  }
  context.fillStyle = `hsl(${tableHue} 25% 28%)`;
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  context.translate(PHOTO_WIDTH / 2, PHOTO_HEIGHT / 2);
  context.rotate(-0.06);
  context.fillStyle = '#f6f3ea';
  context.fillRect(-120, -170, 240, 340);
  context.fillStyle = '#3b3b45';
  context.font = 'bold 28px monospace';
  context.textAlign = 'center';
  context.fillText(caption, 0, -120);
  for (let rowIndex = 0; rowIndex < 7; rowIndex += 1) {
    const top = -80 + rowIndex * 32;
    context.fillRect(-96, top, 70 + (rowIndex % 3) * 22, 6);
    context.fillRect(52, top, 44, 6);
  }
  return canvas.toDataURL('image/jpeg', 0.7);
}

let previewUrl: string | undefined;

function CameraPreview() {
  previewUrl ??= drawScene('NOTA', 30);
  return <Image source={{uri: previewUrl}} style={StyleSheet.absoluteFill} />;
}

/** Each photo has its own number and colour, so photos can be told apart. */
export function createBrowserCamera() {
  let photoCount = 0;
  return createCameraStandIn({
    preview: <CameraPreview />,
    createPhoto() {
      photoCount += 1;
      const dataUrl = drawScene(`NOTA ${photoCount}`, 30 + photoCount * 70);
      return dataUrl.slice(dataUrl.indexOf(',') + 1);
    },
  });
}
