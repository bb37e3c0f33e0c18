import {usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CardFields} from '../../components/CardFields';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TextField} from '../../components/TextField';
import {TopBar} from '../../components/TopBar';
import type {SaleDetails} from '../../domain/sale';
import {useIsConnected} from '../../hooks/app/useRuntime';
import {
  useCheckoutForm,
  type CheckoutValues,
} from '../../hooks/boxOffice/useCheckoutForm';
import {useSaleAttempt} from '../../hooks/boxOffice/useSaleAttempt';
import {useSession} from '../../hooks/session/useSession';
import type {BoxOfficeScreenProps} from '../../navigation/BoxOfficeNavigator';
import {createOrderRequest} from '../../services/orders';
import {CashFields} from './components/CashFields';
import {ChangePanel} from './components/ChangePanel';
import {ConfirmButton} from './components/ConfirmButton';
import {MethodSelector} from './components/MethodSelector';
import {OfflineNotice} from './components/OfflineNotice';
import {formatCartSummary, formatPrice} from './labels';
import {describeSaleFailure, isCartError} from './saleFailure';

interface PaymentFieldsProps {
  totalCents: number;
  isDisabled: boolean;
}

function PaymentFields({totalCents, isDisabled}: PaymentFieldsProps) {
  const {t} = useTranslation();
  const method = useWatch({name: 'method'});
  if (totalCents === 0) {
    return (
      <Banner
        tone="success"
        icon="ticket"
        title={t('boxOffice.checkout.freeTitle')}
        message={t('boxOffice.checkout.freeMessage')}
      />
    );
  }
  return (
    <>
      <MethodSelector isDisabled={isDisabled} />
      {method === 'cash' ? (
        <CashFields totalCents={totalCents} isDisabled={isDisabled} />
      ) : (
        <CardFields isDisabled={isDisabled} hasAutofill={false} />
      )}
    </>
  );
}

export function CheckoutScreen({
  navigation,
  route,
}: BoxOfficeScreenProps<'Checkout'>) {
  const {t} = useTranslation();
  const {event, cart} = route.params;
  const {school} = useSession();
  const isConnected = useIsConnected();
  const form = useCheckoutForm(cart.totalCents);
  const {attempt, submit, dismiss} = useSaleAttempt();
  const status = attempt?.status;
  const isSending = status === 'sending';

  usePreventRemove(isSending, () => undefined);

  useEffect(() => {
    if (status === 'checking' || status === 'succeeded') {
      navigation.reset({routes: [{name: 'SaleOutcome'}]});
    }
  }, [navigation, status]);

  useEffect(() => {
    return status === 'failed'
      ? navigation.addListener('beforeRemove', dismiss)
      : undefined;
  }, [navigation, status, dismiss]);

  function submitSale({buyerEmail, payment}: CheckoutValues) {
    const details: SaleDetails = {
      event,
      cart,
      buyerEmail,
      method: payment.method,
      tenderedCents: payment.method === 'cash' ? payment.tenderedCents : 0,
    };
    Keyboard.dismiss();
    return submit(details, createOrderRequest(details, payment));
  }

  const failure = attempt?.status === 'failed' ? attempt : undefined;

  return (
    <FormProvider {...form}>
      <ScrollScreen
        glow={school}
        header={
          <TopBar
            title={t('boxOffice.checkOut')}
            backButton={{isDisabled: isSending}}
          />
        }
        footer={
          <>
            <OfflineNotice />
            {failure && (
              <Banner
                tone="danger"
                icon={
                  failure.details.method === 'card' ? 'cardRemove' : 'warning'
                }
                {...describeSaleFailure(failure.error, failure.details)}
              />
            )}
            {failure && isCartError(failure.error) ? (
              <Button
                label={t('boxOffice.checkout.editCart')}
                onPress={() => navigation.goBack()}
              />
            ) : (
              <>
                <ChangePanel totalCents={cart.totalCents} />
                <ConfirmButton
                  cart={cart}
                  isLoading={isSending}
                  isDisabled={!isConnected}
                  onPress={form.handleSubmit(submitSale)}
                />
              </>
            )}
          </>
        }>
        <View accessible className="items-center pb-3.5 pt-1.5">
          <AppText variant="caption" color="muted" className="text-center">
            {formatCartSummary(cart, event)}
          </AppText>
          <AppText variant="display">{formatPrice(cart.totalCents)}</AppText>
        </View>
        <TextField
          control={form.control}
          name="buyerEmail"
          label={t('boxOffice.checkout.email')}
          placeholder={t('boxOffice.checkout.emailPlaceholder')}
          icon="mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          // Autofill would offer the clerk's address, not the buyer's.
          autoComplete="off"
          autoFocus={form.formState.defaultValues?.buyerEmail === ''}
          enterKeyHint="done"
          readOnly={isSending}
        />
        <PaymentFields totalCents={cart.totalCents} isDisabled={isSending} />
      </ScrollScreen>
    </FormProvider>
  );
}
