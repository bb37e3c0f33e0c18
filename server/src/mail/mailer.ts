import {createTransport} from 'nodemailer';
import type {Settings} from '../settings.js';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailAttachment {
  filename: string;
  content: Buffer;
  contentType: string;
  /** Shows the attachment inline, as `<img src="cid:...">`. */
  cid?: string;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: MailAttachment[];
}

export interface Mailer {
  /** Resolves once the SMTP server accepts the message. */
  send(message: MailMessage): Promise<void>;
  close(): void;
}

/** Omits the SMTP server's reply, which can quote the recipient's address. */
export class MailDeliveryError extends Error {
  override readonly name = 'MailDeliveryError';

  constructor(
    readonly code: string | undefined,
    readonly responseCode: number | undefined,
  ) {
    super(
      `SMTP delivery failed with code ${code} and responseCode ${responseCode}`,
    );
  }
}

export function createSmtpMailer(
  settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>,
): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({to, ...content}) {
      try {
        await transport.sendMail({
          ...content,
          from: settings.MAIL_FROM,
          to: {name: '', address: to},
        });
      } catch (error) {
        const failure = error as {code?: string; responseCode?: number};
        throw new MailDeliveryError(failure.code, failure.responseCode);
      }
    },
    close: () => transport.close(),
  };
}
