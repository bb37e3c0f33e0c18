export type TicketParamList = {
  /** One game's tickets, or one season ticket's passes, opened at ticketId. */
  TicketDetail:
    | {mode: 'game'; eventId: string; ticketId?: string}
    | {mode: 'season'; seasonTicketId: string; ticketId: string};
  SchoolTickets: {schoolId: string};
  PastTickets: {schoolId: string};
};

export const ticketScreens = null;
