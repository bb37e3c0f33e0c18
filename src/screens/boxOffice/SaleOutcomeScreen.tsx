import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSaleAttempt} from '../../hooks/boxOffice/useSaleAttempt';
import {useSaleDraft} from '../../hooks/boxOffice/useSaleDraft';
import type {BoxOfficeScreenProps} from '../../navigation/BoxOfficeNavigator';
import {CheckingSale} from './components/CheckingSale';
import {CompletedSale} from './components/CompletedSale';
import {FailedSale} from './components/FailedSale';

const DOUBLE_TAP_INTERVAL_MS = 500;

type SaleOutcomeProps = BoxOfficeScreenProps<'SaleOutcome'>;

function SaleOutcome({navigation}: SaleOutcomeProps) {
  const {attempt, refusal, dismiss, abandon} = useSaleAttempt();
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

  function abandonSale() {
    abandon();
    openEmptyCart();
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
        <CheckingSale
          details={details}
          refusal={refusal}
          onLeave={() => navigation.goBack()}
          onAbandon={abandonSale}
        />
      );
  }
}

/**
 * The stack's only screen, so no other sale can start until this one has ended.
 * It ignores touches at first: its buttons replace the checkout's, so the second
 * tap of a double tap would dismiss the change due.
 */
export function SaleOutcomeScreen(props: SaleOutcomeProps) {
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsTouchable(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="flex-1" style={isTouchable ? null : styles.untouchable}>
      <SaleOutcome {...props} />
    </View>
  );
}

const styles = StyleSheet.create({untouchable: {pointerEvents: 'none'}});
