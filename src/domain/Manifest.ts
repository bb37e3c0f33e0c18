import type {
  Admission,
  ManifestPage,
  ManifestTicket,
  ManifestTicketType,
} from './scans';

/**
 * What a gate knows about one event's tickets. The phone's own admissions are
 * held apart from the server's entries, so no delta can undo one.
 */
export class Manifest {
  /** Base64url. Empty until the first page is applied. */
  publicKey = '';
  private ticketTypes: ManifestTicketType[] = [];
  private readonly ticketById = new Map<string, ManifestTicket>();
  private readonly admissionByTicketId = new Map<string, Admission>();
  private readonly admittedTicketIds = new Set<string>();

  constructor(readonly eventId: string) {}

  get ticketCount(): number {
    return this.ticketById.size;
  }

  /** Tickets admitted at any gate. */
  get admittedCount(): number {
    return this.admittedTicketIds.size;
  }

  applyHeader(header: Pick<ManifestPage, 'publicKey' | 'ticketTypes'>): void {
    this.publicKey = header.publicKey;
    this.ticketTypes = header.ticketTypes;
  }

  applyTickets(tickets: ManifestTicket[]): void {
    for (const ticket of tickets) {
      this.ticketById.set(ticket.id, ticket);
      if (ticket.status === 'used') {
        this.admittedTicketIds.add(ticket.id);
      }
    }
  }

  applyAdmissions(admissions: Admission[]): void {
    for (const admission of admissions) {
      this.admissionByTicketId.set(admission.ticketId, admission);
      this.admittedTicketIds.add(admission.ticketId);
    }
  }

  findTicket(ticketId: string): ManifestTicket | undefined {
    return this.ticketById.get(ticketId);
  }

  /** A linear search: lookups are too rare to pay for a second index. */
  findTicketByNumber(ticketNumber: string): ManifestTicket | undefined {
    for (const ticket of this.ticketById.values()) {
      if (ticket.number === ticketNumber) {
        return ticket;
      }
    }
    return undefined;
  }

  findTicketType(ticket: ManifestTicket): ManifestTicketType | undefined {
    return this.ticketTypes.find(type => type.key === ticket.typeKey);
  }

  findAdmission(ticketId: string): Admission | undefined {
    return this.admissionByTicketId.get(ticketId);
  }
}
