import {afterAll, describe, expect, it} from 'vitest';
import {startSmtpSink} from '../../dev/smtpSink.js';
import {findFreePort} from '../testing/serverProcess.js';
import {html, renderEmailHtml} from './html.js';
import {createSmtpMailer, MailDeliveryError} from './mailer.js';

const MAIL_FROM = 'Homestand <tickets@example.org>';
const MESSAGE = {
  to: "o'brien@example.org",
  subject: 'Díaz · tickets',
  text: 'Sec 104 · Row F\n',
};

const sink = await startSmtpSink();
afterAll(() => sink.stop());

describe('the SMTP mailer', () => {
  it('delivers a message intact', async () => {
    await createSmtpMailer({SMTP_URL: sink.url, MAIL_FROM}).send(MESSAGE);

    expect(sink.listMessages(MESSAGE.to)).toMatchObject([MESSAGE]);
  });

  it('rejects when the server is down', async () => {
    const mailer = createSmtpMailer({
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM,
    });

    await expect(mailer.send(MESSAGE)).rejects.toBeInstanceOf(
      MailDeliveryError,
    );
  });
});

describe('email HTML', () => {
  it('escapes values, also in nested lists', () => {
    const content = html`${['<b>"A"</b>'].map(name => html`<i>${name}</i>`)}`;

    expect(content.markup).toBe('<i>&lt;b&gt;&quot;A&quot;&lt;/b&gt;</i>');
  });

  it('escapes the heading', () => {
    expect(renderEmailHtml('A & <b>', html``)).toContain('A &amp; &lt;b&gt;');
  });
});
