import type {Clock} from '../clock.js';
import {
  MailDeliveryError,
  type Mailer,
  type MailMessage,
} from '../mail/mailer.js';

/** Friday 15 October 2027, 4:00 PM in America/Chicago. */
export const TEST_START_TIME = '2027-10-15T21:00:00.000Z';

export class FakeClock implements Clock {
  private timeMs = Date.parse(TEST_START_TIME);

  now(): Date {
    return new Date(this.timeMs);
  }

  set(instant: string | Date): void {
    this.timeMs = new Date(instant).getTime();
  }

  advance(durationMs: number): void {
    this.timeMs += durationMs;
  }
}

export class FakeMailer implements Mailer {
  /** Oldest first. */
  messages: MailMessage[] = [];
  isAvailable = true;

  async send(message: MailMessage): Promise<void> {
    if (!this.isAvailable) {
      throw new MailDeliveryError('ECONNECTION', undefined);
    }
    this.messages.push(message);
  }

  listMessagesTo(email: string): MailMessage[] {
    return this.messages.filter(message => message.to === email);
  }

  close(): void {}
}
