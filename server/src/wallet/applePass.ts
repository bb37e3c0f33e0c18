import {Piscina} from 'piscina';
import {MINUTE_MS} from '../clock.js';
import {formatEventName} from '../events/eventName.js';
import type {AppleCredentials} from './credentials.js';
import {
  getLocalStartTime,
  getPassColor,
  type PassContent,
} from './passContent.js';

/** Signing takes tens of milliseconds, which would stall gate scans on the main thread. */
const signingPool = new Piscina({
  filename: new URL('applePassWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: MINUTE_MS,
});

/** Above this relative luminance, black text has more contrast than white. */
const LIGHT_BACKGROUND_LUMINANCE = 0.179;

function convertToLinearChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getPassColors(hexColor: string) {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  const [red = 0, green = 0, blue = 0] = channels.map(convertToLinearChannel);
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const textColor =
    luminance > LIGHT_BACKGROUND_LUMINANCE
      ? 'rgb(0, 0, 0)'
      : 'rgb(255, 255, 255)';
  return {
    backgroundColor: `rgb(${channels.join(', ')})`,
    foregroundColor: textColor,
    labelColor: textColor,
  };
}

function createFields(content: PassContent) {
  const {ticket, event} = content;
  // Preformatted, because Wallet would show a date in the phone's time zone.
  const startTime = getLocalStartTime(content);
  return {
    headerFields: [
      {
        key: 'date',
        label: startTime.format('h:mm A z'),
        value: startTime.format('MMM D, YYYY'),
      },
    ],
    primaryFields: [
      {
        key: 'opponent',
        label: event.sport.toUpperCase(),
        value: `vs ${event.opponent}`,
      },
    ],
    secondaryFields: [
      {key: 'venue', label: 'VENUE', value: event.venue},
      {key: 'type', label: 'TICKET', value: ticket.typeName},
    ],
    auxiliaryFields: [
      {key: 'gate', label: 'GATE', value: ticket.gate ?? 'Any'},
      {key: 'seat', label: 'SEAT', value: ticket.seat},
      {key: 'lot', label: 'LOT', value: ticket.lot},
    ].filter(field => field.value !== null),
    backFields: [
      {
        key: 'updates',
        label: 'Schedule changes',
        value:
          'Check the Homestand app for the latest game time. This code still works if the game moves.',
      },
    ],
  };
}

/** Returns a signed `.pkpass` archive. */
export async function createApplePass(
  {passTypeId, teamId, certificates}: AppleCredentials,
  content: PassContent,
): Promise<Buffer> {
  const {ticket, event, school} = content;
  const passJson = JSON.stringify({
    formatVersion: 1,
    passTypeIdentifier: passTypeId,
    teamIdentifier: teamId,
    serialNumber: ticket.id,
    groupingIdentifier: event.id,
    organizationName: school.name,
    logoText: school.name,
    description: `${school.name} ticket: ${formatEventName(event)}`,
    ...getPassColors(getPassColor(school)),
    relevantDate: event.startsAt,
    barcodes: [
      {
        format: 'PKBarcodeFormatQR',
        message: ticket.qrPayload,
        messageEncoding: 'iso-8859-1',
        altText: ticket.number,
      },
    ],
    eventTicket: createFields(content),
  });
  const archive: Uint8Array = await signingPool.run({passJson, certificates});
  return Buffer.from(archive);
}
