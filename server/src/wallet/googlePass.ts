import {SignJWT} from 'jose';
import {formatEventName} from '../events/eventName.js';
import type {GoogleCredentials} from './credentials.js';
import {
  getLocalStartTime,
  getPassColor,
  type PassContent,
} from './passContent.js';

/** Google's limit for a JWT that is certain to be saved whole. */
const MAXIMUM_JWT_LENGTH = 1800;

interface Layout {
  hasTicketType: boolean;
  maximumTextLength: number;
}

/** Tried in turn until the JWT fits. Shortening a seat is the last resort. */
const LAYOUTS: Layout[] = [
  {hasTicketType: true, maximumTextLength: 120},
  {hasTicketType: false, maximumTextLength: 120},
  {hasTicketType: false, maximumTextLength: 40},
  {hasTicketType: false, maximumTextLength: 20},
  {hasTicketType: false, maximumTextLength: 8},
];

function truncateText(text: string, maximumLength: number): string {
  const characters = [...text];
  return characters.length > maximumLength
    ? `${characters.slice(0, maximumLength - 1).join('')}…`
    : text;
}

function createPayload(
  issuerId: string,
  content: PassContent,
  {hasTicketType, maximumTextLength}: Layout,
) {
  const {ticket, event, school} = content;
  const createText = (text: string) => ({
    defaultValue: {
      language: 'en',
      value: truncateText(text, maximumTextLength),
    },
  });
  const startTime = getLocalStartTime(content);
  // Google keeps the first class that is saved under an id, so a rescheduled
  // game needs a new id for new passes to show the new time.
  const revision = startTime.unix().toString(36);
  const classId = `${issuerId}.${event.id}-${revision}`;
  const seat = ticket.seat ?? ticket.lot;
  return {
    eventTicketClasses: [
      {
        id: classId,
        issuerName: truncateText(school.name, maximumTextLength),
        eventName: createText(formatEventName(event)),
        reviewStatus: 'UNDER_REVIEW',
        dateTime: {start: startTime.format()},
        hexBackgroundColor: getPassColor(school),
      },
    ],
    eventTicketObjects: [
      {
        id: `${issuerId}.${ticket.id}-${revision}`,
        classId,
        state: 'ACTIVE',
        barcode: {
          type: 'QR_CODE',
          value: ticket.qrPayload,
          alternateText: ticket.number,
        },
        ...(hasTicketType && {ticketType: createText(ticket.typeName)}),
        seatInfo: {
          ...(seat && {seat: createText(seat)}),
          ...(ticket.gate && {gate: createText(ticket.gate)}),
        },
      },
    ],
  };
}

/** Returns a signed "Save to Google Wallet" JWT. */
export async function createGooglePassJwt(
  credentials: GoogleCredentials,
  content: PassContent,
  now: Date,
): Promise<string> {
  for (const layout of LAYOUTS) {
    const jwt = await new SignJWT({
      typ: 'savetowallet',
      origins: [],
      payload: createPayload(credentials.issuerId, content, layout),
    })
      .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
      .setIssuer(credentials.serviceAccountEmail)
      .setAudience('google')
      .setIssuedAt(now)
      .sign(credentials.privateKey);
    if (jwt.length < MAXIMUM_JWT_LENGTH) {
      return jwt;
    }
  }
  throw new Error(
    `The pass of ticket ${content.ticket.id} exceeds ${MAXIMUM_JWT_LENGTH} characters in every layout`,
  );
}
