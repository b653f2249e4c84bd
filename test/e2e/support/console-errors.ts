import type {ConsoleMessage, Page} from '@playwright/test';

const FIRESTORE_OFFLINE_PATTERN =
  /@firebase\/firestore.*(HTTP error has no status|Could not reach Cloud Firestore)/;

/** Chromium and Firestore log refused or offline server requests, which the app handles. */
function isServerRequestFailure(message: ConsoleMessage, page: Page): boolean {
  if (message.text().startsWith('Failed to load resource')) {
    return !message.location().url.startsWith(new URL(page.url()).origin);
  }
  return FIRESTORE_OFFLINE_PATTERN.test(message.text());
}

/** The console errors, uncaught errors and crash reports of a journey's pages. */
export class ConsoleErrors {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchPage(page: Page): void {
    page.on('pageerror', error =>
      this.messages.push(error.stack || error.message),
    );
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !isServerRequestFailure(message, page)
      ) {
        this.messages.push(message.text());
      }
    });
  }

  /** For a journey that causes a failure on purpose. */
  allowPattern(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpected(): string[] {
    return this.messages.filter(
      message => !this.allowedPatterns.some(pattern => pattern.test(message)),
    );
  }
}
