import fc from 'fast-check';
import {alterSignature} from '../../dev/alterSignature';
import {
  createManifestTicket,
  createServerId,
  createTicketSigner,
} from '../../dev/testing/signedTickets';
import {Manifest} from './Manifest';
import {getScanVerdict} from './scanVerdict';

const EVENT_ID = createServerId('event1');
const OTHER_EVENT_ID = createServerId('event2');
const ADULT = {key: 1, kind: 'single', name: 'Adult'};
const USE = {usedAt: '2027-10-15T23:18:00.000Z', usedGate: 'South'};

const signer = createTicketSigner();
const ticket = createManifestTicket(0);
const qrText = signer.createQrPayload(ticket.id, EVENT_ID);

function createManifest({tickets = [ticket], admissions = []} = {}) {
  const manifest = new Manifest(EVENT_ID);
  manifest.applyHeader({publicKey: signer.publicKey, ticketTypes: [ADULT]});
  manifest.applyTickets(tickets);
  manifest.applyAdmissions(admissions);
  return manifest;
}

function getResult(text, manifest = createManifest()) {
  return getScanVerdict({qrText: text}, manifest).result;
}

describe('order', () => {
  it('accepts a valid ticket, with its type', () => {
    expect(getScanVerdict({qrText}, createManifest())).toEqual({
      result: 'accept',
      ticketId: ticket.id,
      ticket,
      ticketType: ADULT,
    });
  });

  it('checks the signature before the event', () => {
    const text = signer.createQrPayload(ticket.id, OTHER_EVENT_ID);

    expect(getResult(alterSignature(text))).toBe('reject_invalid');
  });

  it('checks the event before the status', () => {
    const text = signer.createQrPayload(ticket.id, OTHER_EVENT_ID);
    const manifest = createManifest({tickets: [{...ticket, status: 'voided'}]});

    expect(getResult(text, manifest)).toBe('reject_wrong_event');
  });

  it.each(['voided', 'refunded'])(
    'rejects a %s ticket before checking use',
    status => {
      const manifest = createManifest({
        tickets: [{...ticket, status}],
        admissions: [{ticketId: ticket.id, ...USE}],
      });

      expect(getResult(qrText, manifest)).toBe('reject_void');
    },
  );

  it('says when and where the server saw a ticket used', () => {
    const tickets = [{...ticket, status: 'used', ...USE}];

    expect(getScanVerdict({qrText}, createManifest({tickets}))).toMatchObject({
      result: 'reject_used',
      ...USE,
    });
  });

  it('keeps a local admission when a delta still calls the ticket valid', () => {
    const admissions = [{ticketId: ticket.id, ...USE}];
    const manifest = createManifest({admissions});

    manifest.applyTickets([ticket]);

    expect(getResult(qrText, manifest)).toBe('reject_used');
  });

  it('accepts a signed ticket that the manifest lacks', () => {
    expect(getResult(qrText, createManifest({tickets: []}))).toBe('accept');
  });

  it('gives a looked-up ticket the verdict of its QR code', () => {
    const manifest = createManifest({tickets: [{...ticket, status: 'voided'}]});

    expect(getScanVerdict({ticketId: ticket.id}, manifest)).toEqual(
      getScanVerdict({qrText}, manifest),
    );
  });
});

describe('invalid codes', () => {
  const nextCharacter = String.fromCharCode(qrText.at(-1).charCodeAt(0) + 1);

  it.each([
    ['a URL', 'https://example.com/tickets/1.2.3'],
    ['an empty code', ''],
    ['4 KB of text', 'é.'.repeat(2048)],
    [
      'another school’s ticket',
      createTicketSigner().createQrPayload(ticket.id, EVENT_ID),
    ],
    ['a changed ticket id', qrText.replace('ticket0', 'ticket1')],
    ['a padded signature', `${qrText}==`],
    ['a signature with spare bits set', qrText.slice(0, -1) + nextCharacter],
    ['a zero signature', qrText.slice(0, -86) + 'A'.repeat(86)],
    ['a signature out of range', `${qrText.slice(0, -86)}${'_'.repeat(85)}w`],
  ])('rejects %s and names no ticket', (_, text) => {
    expect(getScanVerdict({qrText: text}, createManifest())).toEqual({
      result: 'reject_invalid',
      ticketId: null,
    });
  });

  it('rejects every edit of a valid payload', () => {
    const editedText = fc
      .tuple(fc.nat(qrText.length), fc.nat(2), fc.string({maxLength: 2}))
      .map(
        ([index, removedCount, insertion]) =>
          qrText.slice(0, index) +
          insertion +
          qrText.slice(index + removedCount),
      )
      .filter(text => text !== qrText);

    fc.assert(
      fc.property(editedText, text => {
        expect(getResult(text)).toBe('reject_invalid');
      }),
      {seed: 20271015, numRuns: 300},
    );
  });
});
