import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {OptionPill} from '../../../components/OptionPill';
import {TextField} from '../../../components/TextField';
import {getQuickAmounts} from '../../../domain/cash';
import {
  formatCents,
  formatCentsCompact,
  parseAmount,
} from '../../../domain/money';
import type {CheckoutText} from '../../../hooks/boxOffice/useCheckoutForm';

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
        className="mt-1 flex-row flex-wrap gap-2">
        {[totalCents, ...getQuickAmounts(totalCents)].map(cents => (
          <OptionPill
            key={cents}
            label={
              cents === totalCents
                ? t('boxOffice.checkout.exact')
                : formatCentsCompact(cents)
            }
            isSelected={cents === tenderedCents}
            isDisabled={isDisabled}
            onSelect={() => selectAmount(cents)}
            className="min-w-16 grow px-3"
          />
        ))}
      </View>
    </>
  );
}
