import type {PhotoRecord} from '../models/photo.model';
import {commitRecords, createEnvelope} from './records';
import type {StoreContext} from './store-context';

/** Returns the photo's id. It is a unit of its own, so that it never delays another record. */
export async function savePhoto(
  context: StoreContext,
  kind: PhotoRecord['kind'],
  base64Jpeg: string,
): Promise<string> {
  const envelope = createEnvelope(context);
  await context.photoFiles.savePhoto(envelope.id, base64Jpeg);
  await commitRecords(context, [
    kind === 'photo'
      ? {...envelope, kind}
      : {...envelope, kind, subjectId: context.userId},
  ]);
  return envelope.id;
}
