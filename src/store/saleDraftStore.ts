import {createStore, type StoreApi} from 'zustand';
import type {Quantities} from '../domain/cart';
import type {PaymentMethod, SaleDetails} from '../domain/sale';

/** The sale that the clerk is putting together. It lasts while the box office is open. */
export interface SaleDraft {
  eventId: string | null;
  quantities: Quantities;
  buyerEmail: string;
  method: PaymentMethod;
  /** Empties the cart, unless the event is the one already selected. */
  selectEvent(eventId: string): void;
  setQuantity(ticketTypeId: string, quantity: number): void;
  saveCheckout(fields: Pick<SaleDetails, 'buyerEmail' | 'method'>): void;
  /** Refills the draft from a sale that failed, possibly before a restart. */
  restoreSale(details: SaleDetails): void;
  /** Keeps the payment method for the next buyer. */
  startNewSale(eventId: string): void;
}

export type SaleDraftStore = StoreApi<SaleDraft>;

export function createSaleDraftStore(): SaleDraftStore {
  return createStore<SaleDraft>((set, get) => ({
    eventId: null,
    quantities: {},
    buyerEmail: '',
    method: 'cash',

    selectEvent(eventId) {
      if (eventId !== get().eventId) {
        set({eventId, quantities: {}});
      }
    },

    setQuantity(ticketTypeId, quantity) {
      set({quantities: {...get().quantities, [ticketTypeId]: quantity}});
    },

    saveCheckout: ({buyerEmail, method}) => set({buyerEmail, method}),

    restoreSale({event, cart, buyerEmail, method}) {
      const quantities = Object.fromEntries(
        cart.lines.map(line => [line.ticketTypeId, line.quantity]),
      );
      set({eventId: event.id, quantities, buyerEmail, method});
    },

    startNewSale: eventId => set({eventId, quantities: {}, buyerEmail: ''}),
  }));
}
