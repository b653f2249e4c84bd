import type {Unsubscribe} from '../../sync/backend';
import type {PhoneSession} from './phone-session';

/** Lets the first screen draw before Firebase is evaluated. */
const START_DELAY_MS = 300;
/** A cashier returns from WhatsApp after most sales; listeners cover such absences. */
const MIN_FOREGROUND_SYNC_INTERVAL_MS = 15 * 60_000;

/** Syncs now, when the network returns, and when the app enters the foreground. */
export function startSyncTriggers(phone: PhoneSession): Unsubscribe {
  const {system, devices, notifyChange} = phone.resources;
  let lastSyncDeviceTime = 0;

  function requestSync(delayMs: number) {
    lastSyncDeviceTime = system.getDeviceTime();
    for (const account of phone.accounts.values()) {
      account.checkInTask.scheduleWithoutBackoff(delayMs);
      account.requestPush(delayMs);
    }
    phone.findActiveStore()?.sync.requestPull(delayMs);
  }

  function handleNetworkChange(isOnline: boolean) {
    phone.findActiveStore()?.sync.suspendListeners();
    if (isOnline) {
      requestSync(0);
    }
    notifyChange();
  }

  function handleForegroundChange(isForeground: boolean) {
    if (!isForeground) {
      return;
    }
    const elapsedMs = Math.abs(system.getDeviceTime() - lastSyncDeviceTime);
    if (
      elapsedMs >= MIN_FOREGROUND_SYNC_INTERVAL_MS ||
      !phone.findActiveStore()?.sync.isListening()
    ) {
      requestSync(0);
    } else {
      phone.accounts.forEach(({pushTask}) => pushTask.scheduleWithoutBackoff());
    }
  }

  requestSync(START_DELAY_MS);
  const subscriptions = [
    devices.connectivity.subscribeToNetwork(handleNetworkChange),
    devices.connectivity.subscribeToForeground(handleForegroundChange),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
