import moment from 'moment-timezone';
import {defineJob} from '../jobs/job.js';
import {html, renderEmailHtml} from '../mail/html.js';
import type {MailMessage} from '../mail/mailer.js';
import {
  formatReceiptText,
  renderReceiptTable,
  type ReceiptRow,
} from '../mail/receiptTable.js';
import {formatCents} from '../payments/money.js';
import {findInstallmentOwner, getInstallmentResult} from './queries.js';
import type {InstallmentResult} from './schemas.js';

function listReceiptRows({installment, plan}: InstallmentResult): ReceiptRow[] {
  const paidAt = moment.tz(installment.paidAt, plan.school.timezone);
  return [
    ['School', plan.school.name],
    ['Plan', plan.name],
    ['Card', `${installment.cardBrand} ending in ${installment.cardLastFour}`],
    ['Date', paidAt.format('MMM D, YYYY, h:mm A z')],
    ['Reference', `${installment.reference}`],
    ['Current balance', formatCents(plan.totalCents - plan.paidCents)],
  ];
}

function createReceiptEmail(
  to: string,
  result: InstallmentResult,
): MailMessage {
  const {installment, plan} = result;
  const amount = formatCents(installment.amountCents);
  const heading =
    plan.status === 'paid_off' ? 'Plan paid off' : 'Payment received';
  const rows = listReceiptRows(result);
  return {
    to,
    subject: `Receipt for your ${amount} payment to ${plan.school.name}`,
    text: `${heading}\n\nAmount paid: ${amount}\n${formatReceiptText(rows)}`,
    html: renderEmailHtml(
      heading,
      html`<p style="margin:0;color:#5A5E69">Amount paid</p>
        <p
          style="margin:0 0 16px;font-size:40px;line-height:48px;font-weight:bold">
          ${amount}
        </p>
        ${renderReceiptTable(rows)}`,
    ),
  };
}

export const sendReceiptJob = defineJob<{installmentId: string}>({
  name: 'send-installment-receipt',
  async handler({installmentId}, {pool, clock, mailer}) {
    const owner = await findInstallmentOwner(pool, installmentId);
    if (!owner) {
      return;
    }
    const result = await getInstallmentResult(
      pool,
      owner.id,
      installmentId,
      clock.now(),
    );
    await mailer.send(createReceiptEmail(owner.email, result));
  },
});
