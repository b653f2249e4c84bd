import structuredClone from '@ungap/structured-clone';

// Hermes lacks structuredClone, which the ESC/POS encoder calls.
if (!('structuredClone' in globalThis)) {
  Object.assign(globalThis, {structuredClone});
}
