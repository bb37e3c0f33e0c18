import type {Sale, SaleDetails} from '../../domain/sale';
import {orderEndpoint} from '../../services/orders';
import {
  usePaymentAttempt,
  type PaymentKind,
} from '../payments/usePaymentAttempt';
import {TICKET_TYPES_KEY} from './useTicketTypes';

const saleKind: PaymentKind<SaleDetails, Sale> = {
  ...orderEndpoint,
  name: 'sale',
  onSettled(queryClient) {
    queryClient.invalidateQueries({queryKey: [TICKET_TYPES_KEY]});
  },
};

/** The sale that is under way, or whose outcome the clerk has not dismissed. */
export function useSaleAttempt() {
  return usePaymentAttempt(saleKind);
}
