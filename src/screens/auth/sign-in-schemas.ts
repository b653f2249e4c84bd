import * as z from 'zod';
import {CALLABLES, SIGN_IN_CODE_LENGTH} from '../../models/api.model';

const requestFields = CALLABLES.verifyCode.request.shape;

/** Applies the server's rule, and reports any failure of it as `errorCode`. */
function withErrorCode(schema: z.ZodType<string, string>, errorCode: string) {
  return z
    .string()
    .refine(text => schema.safeParse(text).success, errorCode)
    .pipe(schema);
}

export const emailFormSchema = z.object({
  email: withErrorCode(requestFields.email, 'emailInvalid'),
});

export const codeFormSchema = z.object({
  code: withErrorCode(requestFields.code, 'codeIncomplete'),
});

/** A pasted code may come with spaces or the words around it. */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
