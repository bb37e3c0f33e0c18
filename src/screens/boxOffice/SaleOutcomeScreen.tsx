import {useEffect} from 'react';
import {useSaleAttempt} from '../../hooks/boxOffice/useSaleAttempt';
import {useSaleDraft} from '../../hooks/boxOffice/useSaleDraft';
import type {BoxOfficeScreenProps} from '../../navigation/BoxOfficeNavigator';
import {CheckingSale} from './components/CheckingSale';
import {CompletedSale} from './components/CompletedSale';
import {FailedSale} from './components/FailedSale';

/** The stack's only screen, so no other sale can start until this one has ended. */
export function SaleOutcomeScreen({
  navigation,
}: BoxOfficeScreenProps<'SaleOutcome'>) {
  const {attempt, dismiss} = useSaleAttempt();
  const startNewSale = useSaleDraft(draft => draft.startNewSale);
  const restoreSale = useSaleDraft(draft => draft.restoreSale);

  useEffect(
    () => navigation.addListener('beforeRemove', dismiss),
    [navigation, dismiss],
  );

  if (!attempt) {
    return null;
  }
  const {details} = attempt;
  const {event, cart} = details;
  const cartRoutes = [
    {name: 'EventPicker' as const},
    {name: 'Cart' as const, params: {event}},
  ];

  function openEmptyCart() {
    startNewSale(event.id);
    navigation.reset({index: 1, routes: cartRoutes});
  }

  function reopenCheckout() {
    restoreSale(details);
    navigation.reset({
      index: 2,
      routes: [...cartRoutes, {name: 'Checkout', params: {event, cart}}],
    });
  }

  switch (attempt.status) {
    case 'succeeded':
      return (
        <CompletedSale
          sale={attempt.result}
          buyerEmail={details.buyerEmail}
          onShowTickets={() =>
            navigation.navigate('SoldTickets', {sale: attempt.result})
          }
          onNewSale={openEmptyCart}
        />
      );
    case 'failed':
      return (
        <FailedSale
          details={details}
          error={attempt.error}
          onRetry={reopenCheckout}
          onCancel={openEmptyCart}
        />
      );
    default:
      return (
        <CheckingSale details={details} onLeave={() => navigation.goBack()} />
      );
  }
}
