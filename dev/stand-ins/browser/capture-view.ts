import {toBase64} from '@exodus/bytes/base64.js';
import type {View} from 'react-native';
import type {ViewCapture} from '../share';

function cloneWithComputedStyles(node: Node): Node {
  const clone = node.cloneNode(false);
  if (node instanceof HTMLElement && clone instanceof HTMLElement) {
    const style = getComputedStyle(node);
    for (const property of style) {
      clone.style.setProperty(property, style.getPropertyValue(property));
    }
  }
  node.childNodes.forEach(child =>
    clone.appendChild(cloneWithComputedStyles(child)),
  );
  return clone;
}

/** An SVG image cannot load resources, so its fonts must be data URLs. */
async function inlineFontFace(rule: CSSRule): Promise<string> {
  const fontUrl = /url\("(.+?)"\)/.exec(rule.cssText)?.[1];
  if (!fontUrl) {
    return rule.cssText;
  }
  const response = await fetch(fontUrl);
  const base64Font = toBase64(new Uint8Array(await response.arrayBuffer()));
  return rule.cssText.replace(fontUrl, `data:font/ttf;base64,${base64Font}`);
}

async function getFontFaceCss(): Promise<string> {
  const results = await Promise.allSettled(
    [...document.styleSheets]
      .flatMap(styleSheet => [...styleSheet.cssRules])
      .filter(rule => rule instanceof CSSFontFaceRule)
      .map(inlineFontFace),
  );
  // Sharing works offline, where a font request fails.
  return results
    .map(result => (result.status === 'fulfilled' ? result.value : ''))
    .join('');
}

/** Renders a react-native-web view, which is a DOM element, to a PNG. */
export async function captureView(view: View): Promise<ViewCapture> {
  if (!(view instanceof HTMLElement)) {
    throw new Error('view is not a DOM element');
  }
  const {offsetWidth: width, offsetHeight: height, innerText: text} = view;
  const markup = new XMLSerializer().serializeToString(
    cloneWithComputedStyles(view),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><style>${await getFontFaceCss()}</style><foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = width * 2;
  canvas.height = height * 2;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return {imageUrl: canvas.toDataURL('image/png'), text};
}
