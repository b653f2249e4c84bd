import type {BrowserControls} from '../stand-ins/browser/browser-devices';

// No blob has this URL, so a request for it fails without reaching a network.
const UNREACHABLE_URL = `blob:${location.origin}/airplane-mode`;

function isServerUrl(url: string | URL): boolean {
  const {origin, protocol} = new URL(url, location.href);
  return protocol.startsWith('http') && origin !== location.origin;
}

/**
 * Fails this window's server requests, open ones included, while `connectivity`
 * is offline. The mode survives a reload, under `storageKey`.
 */
export function installAirplaneMode(
  connectivity: BrowserControls['connectivity'],
  storageKey: string,
): void {
  let connection = new AbortController();

  connectivity.subscribe(() => {
    const {isOnline} = connectivity.getState();
    sessionStorage.setItem(storageKey, isOnline ? 'off' : 'on');
    if (!isOnline) {
      connection.abort(new TypeError('Network request failed'));
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
  });
  connectivity.setOnline(sessionStorage.getItem(storageKey) !== 'on');

  const browserFetch = window.fetch;
  window.fetch = (input, init) => {
    const request = new Request(input, init);
    return isServerUrl(request.url)
      ? browserFetch(request, {
          signal: AbortSignal.any([request.signal, connection.signal]),
        })
      : browserFetch(request);
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL) {
      const isBlocked = connection.signal.aborted && isServerUrl(url);
      super.open(method, isBlocked ? UNREACHABLE_URL : url);
    }
  };
}
