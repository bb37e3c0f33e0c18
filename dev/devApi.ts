import axios from 'axios';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

/** Returns the sign-in code in message, or undefined for any other email. */
export function findSignInCode(message: InboxMessage): string | undefined {
  return /\bcode\b/i.test(message.subject)
    ? message.text.match(/\b\d{6}\b/)?.[0]
    : undefined;
}

export type DevApi = ReturnType<typeof createDevApi>;

/** A client of the development server that bypasses the phone's fake network. */
export function createDevApi(baseURL: string) {
  const client = axios.create({baseURL, proxy: false});

  return {
    /** Newest first. Without email, returns every recipient's messages. */
    async getInbox(email?: string): Promise<InboxMessage[]> {
      const {data} = await client.get('/dev/inbox', {params: {email}});
      return data.messages;
    },

    async createSession(email: string): Promise<{token: string}> {
      const {data} = await client.post('/dev/sessions', {email});
      return data;
    },

    async getTickets(token: string): Promise<{
      tickets: {
        id: string;
        eventId: string;
        typeName: string;
        status: string;
        number: string;
        qrPayload: string;
      }[];
      events: {id: string; opponent: string; sport: string; startsAt: string}[];
    }> {
      const headers = {Authorization: `Bearer ${token}`};
      const {data} = await client.get('/me/tickets', {headers});
      return data;
    },
  };
}
