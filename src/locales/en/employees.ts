import type {employeesMessages as indonesian} from '../id/employees';

export const employeesMessages: typeof indonesian = {
  title: 'Employees',
  offline: 'Managing employees needs the internet. The till keeps working.',
  empty: {
    title: 'No employees yet',
    message: 'Invite a cashier by email, and choose what they may see and do.',
  },
  badges: {
    you: 'You',
    invited: 'Invited',
    deactivated: 'Deactivated',
    stores: '{{storeCount}} stores',
  },
  invite: {
    title: 'Invite employee',
    submit: 'Send invitation',
    sent: 'Invitation sent to {{email}}.',
    mailFailed:
      'The invitation email failed, but {{email}} can already sign in.',
  },
  edit: {
    title: 'Employee',
    saved: 'Saved. It applies once their phone is online.',
    resend: 'Invite again',
    deactivate: 'Deactivate',
    reactivate: 'Reactivate',
    deactivated: '{{name}} is deactivated.',
    reactivated: '{{name}} is active again.',
  },
  fields: {
    nameHint: 'Printed on receipts and shown in reports.',
    emailHint: 'They sign in to Lacinota with this address.',
    role: 'Role',
    stores: 'Stores',
  },
  roleHints: {
    cashier:
      'Can always sell, take payments, print receipts and keep customers.',
    owner: 'Sees and changes everything, including cost, profit and employees.',
  },
  grantGroups: {
    till: 'At the till',
    viewing: 'May see',
    recording: 'May record',
  },
  grants: {
    discounts: {
      label: 'Discounts',
      hint: 'On a line or a whole sale',
    },
    priceChanges: {
      label: 'Price changes',
      hint: 'Also custom items',
    },
    quickAdd: {
      label: 'Quick add',
      hint: 'Add a new product while selling',
    },
    returns: {
      label: 'Returns',
      hint: 'Take goods back and refund them',
    },
    dashboard: {
      label: 'Dashboard',
      hint: 'Revenue and top products',
    },
    transactions: {
      label: 'Transactions',
      hint: 'The store’s sales history',
    },
    productList: {
      label: 'Product list',
      hint: 'Sell prices and stock',
    },
    salesReports: {
      label: 'Sales reports',
      hint: 'Without cost or profit',
    },
    stockAdjustments: {
      label: 'Stock adjustments',
      hint: 'Also stock counts',
    },
    suppliers: {
      label: 'Suppliers',
      hint: 'Suppliers’ names and contacts',
    },
    cashEntries: {
      label: 'Income and expenses',
      hint: 'They see only their own entries',
    },
  },
  ownerOnly: {
    title: 'Only for owners',
    message:
      'Cost, profit, purchases, cash balances, voids, employees and store settings.',
  },
  promotion: {
    title: 'Make {{name}} an owner?',
    message:
      'An owner sees cost and profit, can export all data and manages employees.',
    confirm: 'Make owner',
  },
  deactivation: {
    title: 'Deactivate {{name}}?',
    message:
      'They lose access to all your stores. Their sales stay, and anything unsent comes to you for approval.',
    confirm: 'Yes, deactivate',
  },
  errors: {
    employeeStoreRequired: 'Choose at least one store.',
    alreadyMember:
      'This address is already an employee. Change their access from the employee list.',
    employeeNotFound: 'This person is no longer an employee of this store.',
    creatorProtected:
      'The store’s creator is always an owner and cannot be deactivated.',
    cannotChangeOwnAccess: 'Only another owner can change your access.',
  },
};
