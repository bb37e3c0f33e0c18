import {clsx} from 'clsx';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {TextField} from '../../../components/TextField';
import {Touchable} from '../../../components/Touchable';
import {getQuickAmounts} from '../../../domain/cash';
import {
  formatCents,
  formatCentsCompact,
  parseAmount,
} from '../../../domain/money';
import type {CheckoutText} from '../../../hooks/boxOffice/useCheckoutForm';
import {AmountPanel} from './AmountPanel';

function ChangePanel({changeCents}: {changeCents: number}) {
  const {t} = useTranslation();
  return changeCents < 0 ? (
    <AmountPanel
      tone="warning"
      label={t('boxOffice.stillDue')}
      cents={-changeCents}
    />
  ) : (
    <AmountPanel
      tone="success"
      label={t('boxOffice.changeDue')}
      cents={changeCents}
    />
  );
}

interface CashFieldsProps {
  totalCents: number;
  isDisabled: boolean;
}

export function CashFields({totalCents, isDisabled}: CashFieldsProps) {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<CheckoutText>();
  const tenderedCents = parseAmount(
    useWatch({control, name: 'tendered'}),
  ).cents;

  function selectAmount(cents: number) {
    setValue('tendered', formatCents(cents), {shouldValidate: true});
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        control={control}
        name="tendered"
        label={t('boxOffice.cashReceived')}
        placeholder={formatCents(0)}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        readOnly={isDisabled}
      />
      <View
        role="radiogroup"
        aria-label={t('boxOffice.checkout.quickAmounts')}
        className="mb-3.5 mt-1 flex-row flex-wrap gap-2">
        {[totalCents, ...getQuickAmounts(totalCents)].map(cents => (
          <Touchable
            key={cents}
            role="radio"
            aria-checked={cents === tenderedCents}
            disabled={isDisabled}
            onPress={() => selectAmount(cents)}
            className={clsx(
              'min-h-11 min-w-16 grow items-center justify-center rounded-full px-3',
              cents === tenderedCents ? 'bg-foreground' : 'bg-surface',
            )}>
            <AppText
              weight="semibold"
              color={cents === tenderedCents ? 'inverse' : 'foreground'}>
              {cents === totalCents
                ? t('boxOffice.checkout.exact')
                : formatCentsCompact(cents)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {tenderedCents !== undefined && (
        <ChangePanel changeCents={tenderedCents - totalCents} />
      )}
    </>
  );
}
