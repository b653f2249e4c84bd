import * as accountDeletion from './accounts/account-deletion.service';
import * as signIn from './auth/sign-in.service';
import {defineCallable, definePublicCallable} from './callable';
import * as handoverReview from './handovers/review.service';
import * as handoverSubmission from './handovers/submission.service';
import * as productImport from './import/import.service';
import {smtpMailer} from './mail/smtp-mailer';
import * as employees from './members/employee.service';
import * as invitations from './members/invitation.service';
import * as packs from './packs/pack.service';
import {SIGN_IN_CODE_KEY, SMTP_PASSWORD} from './settings';
import * as devices from './stores/device.service';
import * as stores from './stores/store.service';

export const requestCode = definePublicCallable(
  'requestCode',
  (request, ipAddress) => signIn.requestCode(request, ipAddress, smtpMailer),
  {secrets: [SIGN_IN_CODE_KEY, SMTP_PASSWORD]},
);
export const verifyCode = definePublicCallable(
  'verifyCode',
  signIn.verifyCode,
  {
    secrets: [SIGN_IN_CODE_KEY],
  },
);

export const createStore = defineCallable('createStore', stores.createStore);
export const checkIn = defineCallable('checkIn', devices.checkIn);
export const listDevices = defineCallable('listDevices', devices.listDevices);

export const listEmployees = defineCallable(
  'listEmployees',
  employees.listEmployees,
);
export const inviteEmployee = defineCallable(
  'inviteEmployee',
  (request, caller) => invitations.inviteEmployee(request, caller, smtpMailer),
  {secrets: [SMTP_PASSWORD]},
);
export const updateEmployee = defineCallable(
  'updateEmployee',
  employees.updateEmployee,
);
export const setEmployeeActive = defineCallable(
  'setEmployeeActive',
  employees.setEmployeeActive,
);

export const submitHandover = defineCallable(
  'submitHandover',
  handoverSubmission.submitHandover,
  {memory: '512MiB'},
);
export const getHandoverStatuses = defineCallable(
  'getHandoverStatuses',
  handoverSubmission.getHandoverStatuses,
);
export const listHandovers = defineCallable(
  'listHandovers',
  handoverReview.listHandovers,
  {memory: '512MiB'},
);
export const resolveHandovers = defineCallable(
  'resolveHandovers',
  handoverReview.resolveHandovers,
  {memory: '512MiB'},
);

export const buildPacks = defineCallable('buildPacks', packs.buildPacks, {
  memory: '1GiB',
  concurrency: 4,
});

export const importProducts = defineCallable(
  'importProducts',
  productImport.importProducts,
  {memory: '1GiB', concurrency: 4, timeoutSeconds: 300},
);

export const previewAccountDeletion = defineCallable(
  'previewAccountDeletion',
  accountDeletion.previewAccountDeletion,
);
export const deleteAccount = defineCallable(
  'deleteAccount',
  accountDeletion.deleteAccount,
  {secrets: [SIGN_IN_CODE_KEY], memory: '512MiB', timeoutSeconds: 3600},
);
