import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {Linking, Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import NativeShare, {type ShareOptions} from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {Share, ShareOutcome} from '../share';
import {ensureDirectory, removeFile} from './file-system';

// On Android, react-native-share serves files only from the internal cache.
const SHARE_DIRECTORY = `${Dirs.CacheDir}/shared`;

/** An export leaves this much room for sales. */
const RESERVED_BYTES = 20_000_000;

// AndroidManifest.xml and Info.plist must list these for the queries to work.
const WHATSAPP_PACKAGES = ['com.whatsapp', 'com.whatsapp.w4b'];
const WHATSAPP_SCHEMES = ['whatsapp', 'whatsapp-smb'];

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const {success} = await NativeShare.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

/** Returns the file's path. */
async function writeCacheFile(
  fileName: string,
  base64: string,
): Promise<string> {
  // A name can hold a store's name, and must be valid in a path and a URL.
  const path = `${SHARE_DIRECTORY}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await ensureDirectory(SHARE_DIRECTORY);
  await FileSystem.writeFile(path, base64, 'base64');
  return path;
}

/** On iOS, `appendFile` raises an uncaught native exception when the disk is full. */
async function assertFreeSpace(byteCount: number): Promise<void> {
  const {internal_free: freeBytes} = await FileSystem.df();
  if (freeBytes - byteCount < RESERVED_BYTES) {
    throw new Error(
      `No room for byteCount=${byteCount}, freeBytes=${freeBytes}`,
    );
  }
}

/** Android evicts cache files when storage is low, and `appendFile` then starts a new file. */
async function assertFileSize(
  path: string,
  expectedSize: number,
): Promise<void> {
  const {size} = await FileSystem.stat(path);
  if (size !== expectedSize) {
    throw new Error(
      `Cache file has size=${size}, expectedSize=${expectedSize}`,
    );
  }
}

function sharePath(path: string, mimeType: string): Promise<ShareOutcome> {
  return openShareSheet({url: `file://${path}`, type: mimeType});
}

async function isPackageInstalled(packageName: string): Promise<boolean> {
  const {isInstalled} = await NativeShare.isPackageInstalled(packageName);
  return isInstalled;
}

export const share: Share = {
  shareText: text => openShareSheet({message: text}),
  shareFile: async ({fileName, mimeType, bytes}) =>
    sharePath(await writeCacheFile(fileName, toBase64(bytes)), mimeType),
  async createTemporaryFile({fileName, mimeType}) {
    const path = await writeCacheFile(fileName, '');
    let expectedSize = 0;
    return {
      async appendBytes(bytes) {
        await assertFreeSpace(bytes.length);
        await FileSystem.appendFile(path, toBase64(bytes), 'base64');
        expectedSize += bytes.length;
        await assertFileSize(path, expectedSize);
      },
      readBytes: async (offset, byteCount) =>
        fromBase64(
          await FileSystem.readFileChunk(path, offset, byteCount, 'base64'),
        ),
      openShareSheet: () => sharePath(path, mimeType),
      removeFile: () => removeFile(path),
    };
  },
  removeTemporaryFiles: () => removeFile(SHARE_DIRECTORY),
  async shareViewAsImage(viewRef, fileName) {
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      // Without this, iOS captures a view taller than the screen as blank.
      useRenderInContext: true,
    });
    return sharePath(await writeCacheFile(fileName, base64), 'image/png');
  },
  async isWhatsAppInstalled() {
    const results = await Promise.all(
      Platform.OS === 'android'
        ? WHATSAPP_PACKAGES.map(isPackageInstalled)
        : WHATSAPP_SCHEMES.map(scheme =>
            Linking.canOpenURL(`${scheme}://send`),
          ),
    );
    return results.includes(true);
  },
  openWhatsAppLink: url => Linking.openURL(url),
};
