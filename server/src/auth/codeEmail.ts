import {html, renderEmailHtml} from '../mail/html.js';
import type {MailMessage} from '../mail/mailer.js';
import {CODE_LIFETIME_MINUTES} from './codes.js';

export function createCodeEmail(to: string, code: string): MailMessage {
  const instructions = `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for a code, you can ignore this email.`;
  return {
    to,
    subject: `${code} is your Homestand code`,
    text: `Your Homestand sign-in code is ${code}.\n\n${instructions}\n`,
    html: renderEmailHtml(
      'Your sign-in code',
      html`<p
          style="margin:0 0 16px;font-size:40px;line-height:48px;font-weight:bold;letter-spacing:6px">
          ${code}
        </p>
        <p style="margin:0;color:#5A5E69">${instructions}</p>`,
    ),
  };
}
