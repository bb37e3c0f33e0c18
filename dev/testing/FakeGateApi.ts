import type {ManifestTicket, Scan} from '../../src/domain/scans';
import type {FakeApi, FakeRequest, FakeResponse} from './FakeApi';
import {
  createManifestTicket,
  createServerId,
  createTicketSigner,
} from './signedTickets';

const TICKET_TYPES = [
  {key: 1, kind: 'single', name: 'Adult'},
  {key: 2, kind: 'tailgate', name: 'Tailgate, Lot C'},
];

/**
 * The gate routes of one event, in memory. The cursor is an index into the list
 * of changes. The server's own tests cover conflicts between gates.
 */
export class FakeGateApi {
  readonly eventId = createServerId('event1');
  readonly signer = createTicketSigner();
  readonly tickets: ManifestTicket[];
  /** The uploaded scans, by id. */
  readonly scans = new Map<string, Scan>();
  private readonly changes: ManifestTicket[] = [];
  private readonly ticketById = new Map<string, ManifestTicket>();

  constructor(ticketCount: number) {
    this.tickets = Array.from({length: ticketCount}, (_, index) =>
      createManifestTicket(index),
    );
    this.tickets.forEach(ticket => this.putTicket(ticket));
  }

  get manifestRoute(): string {
    return `GET /events/${this.eventId}/manifest`;
  }

  /** Scripts the routes, replacing any response that a test put in their place. */
  serve(api: FakeApi): void {
    api.on(this.manifestRoute, request => this.getManifestPage(request));
    api.on('POST /scans', ({body}) => this.runLiveCheck(body as Scan));
    api.on('POST /scans/batch', ({body}) =>
      this.recordScans((body as {scans: Scan[]}).scans),
    );
  }

  /** Issues a ticket, or replaces the one with the same id. */
  putTicket(ticket: ManifestTicket): void {
    this.ticketById.set(ticket.id, ticket);
    this.changes.push(ticket);
  }

  getQrPayload(ticketIndex: number, eventId = this.eventId): string {
    const {id} = createManifestTicket(ticketIndex);
    return this.signer.createQrPayload(id, eventId);
  }

  markUsed(ticketId: string, usedGate: string): void {
    const ticket = this.ticketById.get(ticketId);
    if (ticket?.status === 'valid') {
      const usedAt = new Date().toISOString();
      this.putTicket({...ticket, status: 'used', usedAt, usedGate});
    }
  }

  getManifestPage({query}: FakeRequest): FakeResponse {
    const start = Number(query.cursor ?? 0);
    const tickets = this.changes.slice(start, start + Number(query.limit));
    return {
      body: {
        publicKey: this.signer.publicKey,
        cursor: String(start + tickets.length),
        hasMore: tickets.length === Number(query.limit),
        ticketCount: query.cursor ? undefined : this.ticketById.size,
        ticketTypes: TICKET_TYPES,
        tickets,
      },
    };
  }

  private runLiveCheck({ticketId, gate}: Scan): FakeResponse {
    const status = this.ticketById.get(ticketId ?? '')?.status ?? 'unknown';
    const result = {
      valid: 'accept',
      used: 'reject_used',
      voided: 'reject_void',
      refunded: 'reject_void',
      unknown: 'reject_invalid',
    }[status];
    this.markUsed(ticketId ?? '', gate);
    return {body: {result, ticket: this.ticketById.get(ticketId ?? '')}};
  }

  private recordScans(scans: Scan[]): FakeResponse {
    const receipts = scans.map(scan => {
      if (!/^(accept|reject_)/.test(scan.result)) {
        return {id: scan.id, status: 'refused', flagged: false};
      }
      this.scans.set(scan.id, scan);
      if (scan.result === 'accept') {
        this.markUsed(scan.ticketId ?? '', scan.gate);
      }
      return {id: scan.id, status: 'recorded', flagged: false};
    });
    return {body: {scans: receipts}};
  }
}
