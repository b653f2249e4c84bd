const ENTER_KEY_CODE = 13;

/** Synthetic key events have no default action, so this performs it. */
function pressKey(key: string): void {
  const target = document.activeElement ?? document.body;
  const isEnter = key === 'Enter';
  const eventInit = {
    key,
    keyCode: isEnter ? ENTER_KEY_CODE : key.toUpperCase().charCodeAt(0),
    bubbles: true,
    cancelable: true,
  };
  if (target.dispatchEvent(new KeyboardEvent('keydown', eventInit))) {
    if (!isEnter) {
      document.execCommand('insertText', false, key);
    } else if (target instanceof HTMLButtonElement) {
      target.click();
    }
  }
  target.dispatchEvent(new KeyboardEvent('keyup', eventInit));
}

/** A keyboard-wedge scanner: it types into whatever element has the focus. */
export const hardwareScanner = {
  scanCode(code: string): void {
    window.focus();
    [...code, 'Enter'].forEach(pressKey);
  },
};
