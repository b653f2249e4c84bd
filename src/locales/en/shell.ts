import type {shellMessages as indonesian} from '../id/shell';

export const shellMessages: typeof indonesian = {
  roles: {
    owner: 'Owner',
    cashier: 'Cashier',
  },
  drawer: {
    open: 'Open menu',
    close: 'Close menu',
    greeting: 'Hello, {{name}}',
    groups: {
      selling: 'Selling',
      stock: 'Stock',
      money: 'Money',
      manage: 'Manage',
    },
  },
  syncCapsule: {
    label: 'Sync: {{status}}',
    sent: 'All sent',
    loading: 'Loading',
    offline: 'Offline',
    pending: '{{pendingCount}} not sent',
  },
  banners: {
    clockAhead:
      'This phone’s clock is ahead. Turn on automatic date and time in the phone’s settings.',
    clockBehind:
      'This phone’s clock is behind. Turn on automatic date and time in the phone’s settings.',
    dismiss: 'Got it',
    updateNeeded:
      'Update Lacinota. Some records come from a newer version and are not counted on this phone yet.',
    signInNeeded:
      'Your sign-in has ended. Sales are still saved on this phone, and are sent once you sign in again.',
    signInAgain: 'Sign in again',
  },
  firstSync: {
    title: 'Getting {{storeName}} ready',
    message:
      'Downloading products and prices. After this the till works without the internet.',
    offline:
      'No connection. The download continues once the phone is back online.',
  },
  history: {
    title: 'History is still loading',
    message:
      'Stock and reports appear once all of the store’s history is on this phone. The till already works.',
    offline:
      'No connection. Stock and reports are waiting for the rest of the store’s history. The till still works.',
  },
  crash: {
    title: 'This screen ran into a problem',
    message: 'Your cart and everything saved are safe.',
  },
  missingSettings: {
    title: 'The app is not set up yet',
    message:
      'Fill in these settings in the .env file (see .env.example), then build the app again.',
    missing: 'Missing',
    invalid: 'Not in the right format',
  },
  errors: {
    noConnection: 'No connection. Check the internet and try again.',
    serverError: 'The server has a problem. Try again in a moment.',
    invalidRequest:
      'The server refused this. Check what you entered, or update the app.',
    unauthenticated: 'Your sign-in has ended. Sign in again to continue.',
    permissionDenied: 'You do not have access to this. Ask the store’s owner.',
    rateLimited: 'Too many attempts. Try again later.',
  },
};
