import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const MAXIMUM_STORED_MESSAGES = 1000;

export interface ReceivedMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachmentNames: string[];
}

export interface SmtpSink {
  /** The value for SMTP_URL. */
  url: string;
  port: number;
  /** Newest first; every message if `email` is omitted. */
  listMessages(email?: string): ReceivedMessage[];
  stop(): Promise<void>;
}

interface SmtpSinkOptions {
  /** Ephemeral by default. */
  port?: number;
  onMessage?: (message: ReceivedMessage) => void;
  /** Makes the sink answer every recipient with this error reply. */
  recipientReply?: {responseCode: number; text: string};
}

/** Starts a real SMTP server on loopback that keeps messages in memory. */
export async function startSmtpSink({
  port = 0,
  onMessage,
  recipientReply,
}: SmtpSinkOptions = {}): Promise<SmtpSink> {
  const messages: ReceivedMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo(_address, _session, callback) {
      callback(
        recipientReply &&
          Object.assign(new Error(recipientReply.text), recipientReply),
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        const message = {
          to: session.envelope.rcptTo.map(({address}) => address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          attachmentNames: mail.attachments.map(({filename}) => filename ?? ''),
        };
        messages.unshift(message);
        messages.splice(MAXIMUM_STORED_MESSAGES);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  // A client that disconnects abruptly raises an `error` event.
  smtpServer.on('error', () => {});
  const server = smtpServer.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${address.port}`,
    port: address.port,
    listMessages: email =>
      messages.filter(message => email === undefined || message.to === email),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
