import assert from 'node:assert';
import initCanvasKit, {type CanvasKit} from 'canvaskit-wasm/full';

/** SVG paths on a 160 by 100 canvas, painted in this order. */
interface Drawing {
  body: string;
  trim: string;
  label: string;
}

const createOval = (x: number, y: number, radiusX: number, radiusY: number) =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0z`;

const DRAWINGS = {
  bag: {
    body: 'M58 22h44q9 32 3 64H55q-6-32 3-64z',
    trim: 'M55 15h50l-3 9H58z',
    label: createOval(80, 55, 17, 13),
  },
  bottle: {
    body: 'M75 20h10v7q12 7 12 19v36q0 6-6 6H69q-6 0-6-6V46q0-12 12-19z',
    trim: 'M73 12h14v9H73z',
    label: 'M63 52h34v20H63z',
  },
  box: {
    body: 'M48 33h64v50H48z',
    trim: 'M48 33l9-12h46l9 12z',
    label: createOval(80, 58, 20, 12),
  },
  can: {
    body: 'M56 24h48v54a24 8 0 0 1-48 0z',
    trim: createOval(80, 24, 24, 8),
    label: 'M56 42a24 8 0 0 0 48 0v20a24 8 0 0 1-48 0z',
  },
  packet: {
    body: 'M50 29q30-7 60 0v46q-30 7-60 0z',
    trim: 'M43 26l8 3v46l-8 3zM117 26l-8 3v46l8 3z',
    label: createOval(80, 52, 18, 12),
  },
  produce: {
    body: createOval(62, 64, 16, 20) + createOval(98, 64, 16, 20),
    trim: createOval(80, 34, 14, 17),
    label: createOval(56, 56, 3, 5) + createOval(92, 56, 3, 5),
  },
  tank: {
    body: 'M72 28h16q19 0 19 19v25q0 16-16 16H69q-16 0-16-16V47q0-19 19-19z',
    trim: 'M70 13h20v7h-3v9H73v-9h-3z',
    label: 'M53 54h54v10H53z',
  },
} satisfies Record<string, Drawing>;

/** The colours of the background, the body and the trim. */
const PALETTES = {
  blue: ['#DBEAFE', '#60A5FA', '#1D4ED8'],
  brown: ['#F5E6D3', '#B9794A', '#7C4A21'],
  green: ['#DCFCE7', '#4CC27D', '#15803D'],
  purple: ['#F3E8FF', '#B06BC4', '#7E3A94'],
  red: ['#FFE4E6', '#F0606F', '#B91C3A'],
  yellow: ['#FEF3C7', '#F6B93B', '#D97706'],
} as const;

export type PhotoStyle = [keyof typeof DRAWINGS, keyof typeof PALETTES];

const SCALE = 3;
const JPEG_QUALITY = 85;

let canvasKitPromise: Promise<CanvasKit> | undefined;

/** Draws a plain package, and returns it as base64 JPEG. */
export async function drawSamplePhoto([
  shape,
  palette,
]: PhotoStyle): Promise<string> {
  const canvasKit = await (canvasKitPromise ??= initCanvasKit());
  const surface = canvasKit.MakeSurface(160 * SCALE, 100 * SCALE);
  assert(surface, 'MakeSurface returned null');
  const canvas = surface.getCanvas();
  const paint = new canvasKit.Paint();
  const [backgroundColor, bodyColor, trimColor] = PALETTES[palette];

  function fillPath(svgPath: string, color: string) {
    const path = canvasKit.Path.MakeFromSVGString(svgPath);
    assert(path, `svgPath=${svgPath} is invalid`);
    paint.setColor(canvasKit.parseColorString(color));
    canvas.drawPath(path, paint);
  }

  paint.setAntiAlias(true);
  canvas.clear(canvasKit.parseColorString(backgroundColor));
  canvas.scale(SCALE, SCALE);
  fillPath(DRAWINGS[shape].body, bodyColor);
  fillPath(DRAWINGS[shape].trim, trimColor);
  fillPath(DRAWINGS[shape].label, '#FFFFFFD9');
  const bytes = surface
    .makeImageSnapshot()
    .encodeToBytes(canvasKit.ImageFormat.JPEG, JPEG_QUALITY);
  assert(bytes, 'encodeToBytes returned null');
  surface.dispose();
  return Buffer.from(bytes).toString('base64');
}
