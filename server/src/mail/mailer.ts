import {createTransport} from 'nodemailer';
import type {Settings} from '../settings.js';

const SMTP_TIMEOUT_MS = 10_000;

/** Reply 530 and status 5.7.x refuse the sender's credentials or right to relay. */
const AUTHORIZATION_REPLY_PATTERN = /^(530|5\d\d[ -]5\.7\.)/;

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
    /** The address itself was refused for good, so a retry cannot help. */
    readonly isRecipientRefused = false,
  ) {
    super(
      `SMTP delivery failed with code ${code} and responseCode ${responseCode}`,
    );
  }
}

/** The fields that nodemailer adds to an error. */
interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

function isRecipientRefusal({command, response = ''}: SmtpFailure): boolean {
  return (
    command === 'RCPT TO' &&
    response.startsWith('5') &&
    !AUTHORIZATION_REPLY_PATTERN.test(response)
  );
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
        const failure = error as SmtpFailure;
        throw new MailDeliveryError(
          failure.code,
          failure.responseCode,
          isRecipientRefusal(failure),
        );
      }
    },
    close: () => transport.close(),
  };
}
