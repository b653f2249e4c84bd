import {createShareStandIn} from '../../dev/stand-ins/share';
import type {Share, SharedFile, TemporaryFile} from '../../src/devices/share';

/** Returns what the share sheet receives of the file that `createFile` writes. */
export async function captureSharedFile(
  createFile: (share: Share) => Promise<TemporaryFile | null>,
): Promise<SharedFile> {
  const {device, controls} = createShareStandIn();
  const file = await createFile(device);
  await file!.openShareSheet();
  return controls.getLog()[0] as SharedFile;
}
