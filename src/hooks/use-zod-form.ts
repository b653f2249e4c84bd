import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type * as z from 'zod';

/** Returns the error code of a check that declares no message of its own. */
function getIssueCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  if (issue.code === 'too_big' && typeof issue.input === 'string') {
    return 'textTooLong';
  }
  if (issue.code === 'too_big' && typeof issue.input === 'number') {
    return 'numberTooLarge';
  }
  if (issue.code === 'too_small' && issue.input === 0) {
    return 'numberNotPositive';
  }
  return 'invalid';
}

/** Creates a form validated by `schema`, whose messages are error codes. */
export function useZodForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, {error: getIssueCode}),
    defaultValues,
  });
}
