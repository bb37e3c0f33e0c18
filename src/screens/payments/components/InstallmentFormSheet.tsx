import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {CardFields} from '../../../components/CardFields';
import {CheckingPayment} from '../../../components/CheckingPayment';
import {Sheet} from '../../../components/Sheet';
import {formatCents} from '../../../domain/money';
import {getBalanceCents, type Plan} from '../../../domain/plans';
import {useIsConnected} from '../../../hooks/app/useRuntime';
import {useInstallmentForm} from '../../../hooks/payments/useInstallmentForm';
import {useInstallmentPayment} from '../../../hooks/payments/useInstallmentPayment';
import {AmountFields} from './AmountFields';
import {PaymentFailureBanner} from './PaymentFailureBanner';
import {RefusedCheckBanner} from './RefusedCheckBanner';
import {SubmitPaymentButton} from './SubmitPaymentButton';

/** The form keeps its values while the sheet shows a check or a question. */
export function InstallmentFormSheet({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const form = useInstallmentForm(plan);
  const {attempt, submit, dismiss} = useInstallmentPayment();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const {dirtyFields} = form.formState;
  const hasTypedText = Boolean(dirtyFields.card ?? dirtyFields.amount);
  const hasFailed = attempt?.status === 'failed';
  const isBusy = attempt !== null && !hasFailed;

  usePreventRemove(hasTypedText && attempt === null, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // A failure has been read once the user edits the form or leaves it.
  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    const subscription = form.watch(dismiss);
    const removeListener = navigation.addListener('beforeRemove', dismiss);
    return () => {
      subscription.unsubscribe();
      removeListener();
    };
  }, [hasFailed, form, navigation, dismiss]);

  const submitForm = form.handleSubmit(({amount: amountCents, card}) => {
    Keyboard.dismiss();
    return submit({planId: plan.id, amountCents}, {amountCents, card});
  });

  const closeSheet = () => navigation.goBack();
  const header = {
    title: t('payments.plan.pay'),
    subtitle: t('payments.sheet.subtitle', {
      plan: plan.name,
      amount: formatCents(getBalanceCents(plan)),
    }),
  };

  if (blockedAction) {
    const keepEditing = () => setBlockedAction(undefined);
    return (
      <Sheet
        title={t('payments.discard.title')}
        onClose={keepEditing}
        footer={
          <>
            <Button label={t('payments.discard.keep')} onPress={keepEditing} />
            <Button
              variant="surface"
              label={t('payments.discard.confirm')}
              onPress={() => navigation.dispatch(blockedAction)}
            />
          </>
        }>
        <AppText color="muted">{t('payments.discard.message')}</AppText>
      </Sheet>
    );
  }

  if (attempt?.status === 'checking') {
    return (
      <Sheet
        {...header}
        onClose={closeSheet}
        footer={
          <Button
            variant="surface"
            label={t('payments.checking.later')}
            onPress={closeSheet}
          />
        }>
        {attempt.refusal ? (
          <RefusedCheckBanner
            refusal={attempt.refusal}
            amountCents={attempt.details.amountCents}
          />
        ) : (
          <CheckingPayment />
        )}
      </Sheet>
    );
  }

  return (
    <FormProvider {...form}>
      <Sheet
        {...header}
        onClose={closeSheet}
        footer={
          <>
            {hasFailed && isConnected && (
              <PaymentFailureBanner error={attempt.error} />
            )}
            {!isConnected && (
              <Banner
                tone="warning"
                icon="cloudOff"
                title={t('payments.disabled.offline')}
              />
            )}
            <SubmitPaymentButton
              plan={plan}
              isLoading={isBusy}
              isDisabled={!isConnected}
              onPress={submitForm}
            />
          </>
        }>
        <AmountFields plan={plan} isDisabled={isBusy} />
        <CardFields isDisabled={isBusy} hasAutofill />
      </Sheet>
    </FormProvider>
  );
}
