import axios, {type AxiosInstance} from 'axios';
import type {School, TicketWallet, User} from '../src/domain/models';

export interface DevSession {
  token: string;
  user: User;
  school: School;
}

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
    client,

    /** Newest first. Without email, returns every recipient's messages. */
    async getInbox(email?: string): Promise<InboxMessage[]> {
      const {data} = await client.get('/dev/inbox', {params: {email}});
      return data.messages;
    },

    /** Signs in without a code. A new email needs schoolId. */
    async createSession(email: string, schoolId?: string): Promise<DevSession> {
      const {data} = await client.post('/dev/sessions', {email, schoolId});
      return data;
    },

    /** Returns an axios instance that calls the API as email. */
    async createUserClient(email: string): Promise<AxiosInstance> {
      const {token} = await this.createSession(email);
      return client.create({headers: {Authorization: `Bearer ${token}`}});
    },

    async getTicketWallet(email: string): Promise<TicketWallet> {
      const userClient = await this.createUserClient(email);
      const {data} = await userClient.get('/me/tickets');
      return data;
    },
  };
}
