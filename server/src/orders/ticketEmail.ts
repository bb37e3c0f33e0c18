import {setImmediate} from 'node:timers/promises';
import moment from 'moment-timezone';
import {getRequiredValue} from '../collections.js';
import {formatEventName} from '../events/eventName.js';
import type {Event} from '../events/schemas.js';
import {html, renderEmailHtml, type Html} from '../mail/html.js';
import type {MailAttachment, MailMessage} from '../mail/mailer.js';
import {
  formatReceiptText,
  renderReceiptTable,
  type ReceiptRow,
} from '../mail/receiptTable.js';
import {formatCents} from '../payments/money.js';
import type {School} from '../schools/schemas.js';
import type {Ticket} from '../tickets/schemas.js';
import {renderQrCode} from './qrImage.js';
import type {Sale} from './schemas.js';

/**
 * Holds a full order's tickets for the event that it was sold at. Fifty season
 * tickets can have 1,000 passes, and mail clients clip a message that large.
 */
const MAXIMUM_CODE_COUNT = 60;

interface TicketBlock {
  title: string;
  details: string[];
  image: MailAttachment;
}

function createTicketBlock(
  ticket: Ticket,
  event: Event,
  timezone: string,
): TicketBlock {
  const startTime =
    event.status === 'postponed'
      ? 'Postponed, new date to come'
      : moment.tz(event.startsAt, timezone).format('ddd, MMM D · h:mm A z');
  return {
    title: formatEventName(event),
    details: [
      startTime,
      [event.venue, ticket.gate].filter(Boolean).join(' · '),
      `${ticket.typeName} · Ticket ${ticket.number}`,
    ],
    image: {
      filename: `ticket-${ticket.number}.png`,
      contentType: 'image/png',
      cid: `${ticket.number}@homestand`,
      content: renderQrCode(ticket.qrPayload),
    },
  };
}

function listReceiptRows({order, changeCents}: Sale): ReceiptRow[] {
  const rows = order.items.map((item): ReceiptRow => [
    `${item.quantity} × ${item.name}`,
    formatCents(item.quantity * item.unitPriceCents),
  ]);
  rows.push(['Total', formatCents(order.totalCents)]);
  if (order.cardLastFour) {
    rows.push(['Card', `${order.cardBrand} ending in ${order.cardLastFour}`]);
  }
  if (order.tenderedCents) {
    rows.push(['Cash received', formatCents(order.tenderedCents)]);
  }
  if (changeCents) {
    rows.push(['Change', formatCents(changeCents)]);
  }
  return [['Order number', order.number], ...rows];
}

function renderTicketBlock({title, details, image}: TicketBlock): Html {
  return html`<div
    style="padding:20px 0;border-top:2px dashed #E2E2E8;text-align:center">
    <p style="margin:0;font-size:18px;font-weight:bold">${title}</p>
    ${details.map(detail => html`<p style="margin:0;font-size:14px;color:#5A5E69">${detail}</p>`)}
    <img
      src="cid:${image.cid ?? ''}"
      alt="Ticket QR code"
      style="max-width:100%" />
  </div>`;
}

function createIntroduction(omittedCount: number): string {
  const introduction =
    'Show each code at the gate. Your tickets are also in the Homestand app when you sign in with this email address.';
  return omittedCount > 0
    ? `${introduction} The app has ${omittedCount} more for other games.`
    : introduction;
}

/** The buyer's receipt, with an inline QR code for each ticket that is still valid. */
export async function createTicketEmail(
  sale: Sale,
  school: School,
): Promise<Omit<MailMessage, 'to'>> {
  const eventById = new Map(sale.events.map(event => [event.id, event]));
  const validTickets = sale.tickets.filter(({status}) => status === 'valid');
  const blocks: TicketBlock[] = [];
  for (const ticket of validTickets.slice(0, MAXIMUM_CODE_COUNT)) {
    const event = getRequiredValue(eventById, ticket.eventId);
    blocks.push(createTicketBlock(ticket, event, school.timezone));
    // Lets requests be served between two images.
    await setImmediate();
  }

  const heading = `Your ${school.name} tickets`;
  const introduction = createIntroduction(validTickets.length - blocks.length);
  const rows = listReceiptRows(sale);
  const paragraphs = [
    heading,
    introduction,
    ...blocks.map(({title, details}) => [title, ...details].join('\n')),
    formatReceiptText(rows),
  ];
  return {
    subject: `${heading} (order ${sale.order.number})`,
    text: paragraphs.join('\n\n'),
    html: renderEmailHtml(
      heading,
      html`<p style="margin:0 0 20px">${introduction}</p>
        ${blocks.map(renderTicketBlock)} ${renderReceiptTable(rows)}`,
    ),
    attachments: blocks.map(block => block.image),
  };
}
