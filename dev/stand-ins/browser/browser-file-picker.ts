import type {FilePicker} from '../../../src/devices/file-picker';

function openFileChooser(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export const browserFilePicker: FilePicker = {
  async pickFile({maxBytes}) {
    const file = await openFileChooser();
    if (!file) {
      return {status: 'cancelled'};
    }
    if (file.size > maxBytes) {
      return {status: 'too-large', fileName: file.name, byteCount: file.size};
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    return {status: 'picked', fileName: file.name, bytes};
  },
};
