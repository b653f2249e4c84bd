import type {BrowserControls} from '../stand-ins/browser/browser-devices';

/** Writes each crash report to the console, where it also fails a journey. */
export function logCrashReports(systemLog: BrowserControls['systemLog']): void {
  let loggedCount = 0;
  systemLog.subscribe(() => {
    const {errorReports} = systemLog.getState();
    for (const {source, error} of errorReports.slice(loggedCount)) {
      console.error(`Crash report (${source}):`, error);
    }
    loggedCount = errorReports.length;
  });
}
