import type {BrowserContext} from '@playwright/test';

/** Chromium logs every refused request, though the app handles these statuses. */
const HANDLED_STATUS_PATTERN =
  /^Failed to load resource: the server responded with a status of (4\d\d|503)/;

/** Collects the console errors and uncaught exceptions of every device in a test. */
export class ConsoleMonitor {
  private readonly errors: string[] = [];
  private readonly allowedPatterns = [HANDLED_STATUS_PATTERN];

  observeContext(context: BrowserContext): void {
    context.on('console', message => {
      if (message.type() === 'error') {
        this.errors.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', webError => {
      const {stack, message} = webError.error();
      this.errors.push(stack || message);
    });
  }

  /** Accepts errors that the test provokes on purpose. */
  allowErrors(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedErrors(): string[] {
    return this.errors.filter(
      error => !this.allowedPatterns.some(pattern => pattern.test(error)),
    );
  }
}
