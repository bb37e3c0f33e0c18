import type {Cart} from './cart';
import type {ApiSchemas, SchoolEvent} from './models';

export type Sale = ApiSchemas['Sale'];
export type PaymentMethod = Sale['order']['method'];

/** A free order has the cash method, with nothing tendered. */
export type Payment =
  | {method: 'cash'; tenderedCents: number}
  | {method: 'card'; card: ApiSchemas['Card']};

/** What the phone keeps of a sale until its outcome is known. It has no card data. */
export interface SaleDetails {
  event: SchoolEvent;
  cart: Cart;
  buyerEmail: string;
  method: PaymentMethod;
  /** The cash in the clerk's hand: 0 for a card or a free order. */
  tenderedCents: number;
}
