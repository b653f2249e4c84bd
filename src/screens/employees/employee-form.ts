import * as z from 'zod';
import {idSchema, nameSchema} from '../../models/common.model';
import {accessSchema} from '../../models/member.model';
import {emailFormSchema} from '../auth/sign-in-schemas';

export const employeeFormSchema = accessSchema.extend({
  email: emailFormSchema.shape.email,
  displayName: nameSchema,
  storeIds: z.array(idSchema).min(1, 'employeeStoreRequired'),
});
export type EmployeeFormValues = z.infer<typeof employeeFormSchema>;
