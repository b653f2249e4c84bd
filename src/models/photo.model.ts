import type * as z from 'zod';
import {defineRecord, idSchema} from './common.model';

// On the phone the JPEG is a file named by the record's id. Push adds it to the
// document, and other phones fetch that document when they first show it.

export const productPhotoSchema = defineRecord('photo', {});
export const attachmentSchema = defineRecord('attachment', {
  subjectId: idSchema,
});
export type PhotoRecord = z.infer<
  typeof productPhotoSchema | typeof attachmentSchema
>;
