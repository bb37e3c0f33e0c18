import {readFileSync} from 'node:fs';
import {PKPass} from 'passkit-generator';
import type {AppleCredentials} from './credentials.js';
import {
  formatEventName,
  getLocalStartTime,
  getPassColor,
  type PassContent,
} from './passContent.js';

const IMAGE_DIRECTORY = new URL('../../assets/apple-pass/', import.meta.url);
const IMAGES = Object.fromEntries(
  ['icon.png', 'icon@2x.png', 'icon@3x.png'].map(fileName => [
    fileName,
    readFileSync(new URL(fileName, IMAGE_DIRECTORY)),
  ]),
);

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

function addFields(pass: PKPass, content: PassContent): void {
  const {ticket, event} = content;
  // Preformatted, because Wallet would show a date in the phone's time zone.
  const startTime = getLocalStartTime(content);
  pass.headerFields.push({
    key: 'date',
    label: startTime.format('h:mm A z'),
    value: startTime.format('MMM D, YYYY'),
  });
  pass.primaryFields.push({
    key: 'opponent',
    label: event.sport.toUpperCase(),
    value: `vs ${event.opponent}`,
  });
  pass.secondaryFields.push(
    {key: 'venue', label: 'VENUE', value: event.venue},
    {key: 'type', label: 'TICKET', value: ticket.typeName},
  );
  const locationFields = [
    {key: 'gate', label: 'GATE', value: ticket.gate ?? 'Any'},
    {key: 'seat', label: 'SEAT', value: ticket.seat ?? ''},
    {key: 'lot', label: 'LOT', value: ticket.lot ?? ''},
  ];
  pass.auxiliaryFields.push(...locationFields.filter(field => field.value));
  pass.backFields.push({
    key: 'updates',
    label: 'Schedule changes',
    value:
      'Check the Homestand app for the latest game time. This code still works if the game moves.',
  });
}

/** Returns a signed `.pkpass` archive. */
export function createApplePass(
  credentials: AppleCredentials,
  content: PassContent,
): Buffer {
  const {ticket, event, school} = content;
  const pass = new PKPass(IMAGES, credentials.certificates, {
    formatVersion: 1,
    passTypeIdentifier: credentials.passTypeId,
    teamIdentifier: credentials.teamId,
    serialNumber: ticket.id,
    groupingIdentifier: event.id,
    organizationName: school.name,
    logoText: school.name,
    description: `${school.name} ticket: ${formatEventName(event)}`,
    ...getPassColors(getPassColor(school)),
  });
  pass.type = 'eventTicket';
  pass.setRelevantDate(new Date(event.startsAt));
  pass.setBarcodes({
    format: 'PKBarcodeFormatQR',
    message: ticket.qrPayload,
    messageEncoding: 'iso-8859-1',
    altText: ticket.number,
  });
  addFields(pass, content);
  return pass.getAsBuffer();
}
