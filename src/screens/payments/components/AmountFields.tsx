import {clsx} from 'clsx';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {TextField} from '../../../components/TextField';
import {Touchable} from '../../../components/Touchable';
import {formatCents} from '../../../domain/money';
import {
  getPaymentLimits,
  getSuggestedCents,
  type Plan,
} from '../../../domain/plans';
import type {InstallmentFormValues} from '../../../hooks/payments/useInstallmentForm';

interface AmountOptionProps {
  label: string;
  value: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function AmountOption({
  label,
  value,
  isSelected,
  isDisabled,
  onSelect,
}: AmountOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={clsx(
        'flex-1 rounded-field border-2 bg-surface px-3.5 py-3',
        isSelected ? 'border-foreground' : 'border-border',
      )}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="subheading">{value}</AppText>
    </Touchable>
  );
}

interface AmountFieldsProps {
  plan: Plan;
  isDisabled: boolean;
}

/** The choice between the next due amount and a typed one. */
export function AmountFields({plan, isDisabled}: AmountFieldsProps) {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<InstallmentFormValues>();
  const {field: choice} = useController({control, name: 'amountChoice'});
  const suggestedCents = getSuggestedCents(plan);
  const isRaisedToMinimum = suggestedCents > (plan.nextDueCents ?? 0);
  const balanceText = formatCents(getPaymentLimits(plan).maximumCents);

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('payments.sheet.amountChoice')}
        className="mb-3.5 flex-row flex-wrap gap-3">
        <AmountOption
          label={t(
            `payments.sheet.${isRaisedToMinimum ? 'minimum' : 'nextDue'}`,
          )}
          value={formatCents(suggestedCents)}
          isSelected={choice.value === 'nextDue'}
          isDisabled={isDisabled}
          onSelect={() => choice.onChange('nextDue')}
        />
        <AmountOption
          label={t('payments.sheet.custom')}
          value={t('payments.sheet.otherAmount')}
          isSelected={choice.value === 'custom'}
          isDisabled={isDisabled}
          onSelect={() => choice.onChange('custom')}
        />
      </View>
      {choice.value === 'custom' && (
        <TextField
          control={control}
          name="amount"
          label={t('payments.sheet.amount')}
          placeholder={formatCents(0)}
          icon="cash"
          inputMode="decimal"
          autoFocus
          readOnly={isDisabled}
          trailing={
            <Touchable
              disabled={isDisabled}
              onPress={() =>
                setValue('amount', balanceText, {shouldValidate: true})
              }
              className="min-h-11 justify-center">
              <Chip label={t('payments.sheet.payInFull')} tone="single" />
            </Touchable>
          }
        />
      )}
    </>
  );
}
