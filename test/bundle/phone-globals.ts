import {TextEncoder} from '@exodus/bytes/encoding-lite.js';

// Only built-ins that a phone's Hermes has and Hermes 0.12 predates belong
// here. Anything that a phone lacks too belongs in src/polyfills.ts.
Object.assign(globalThis, {TextEncoder});

for (const prototype of [Array.prototype, String.prototype]) {
  Object.defineProperty(prototype, 'at', {
    value(index: number) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

Object.assign(Promise, {
  allSettled: (promises: Iterable<unknown>) =>
    Promise.all(
      Array.from(promises, promise =>
        Promise.resolve(promise).then(
          value => ({status: 'fulfilled', value}),
          reason => ({status: 'rejected', reason}),
        ),
      ),
    ),
});
