import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {EMPTY_CARD_TEXT} from '../../domain/card';
import {formatCents} from '../../domain/money';
import {
  getPaymentLimits,
  getSuggestedCents,
  type Plan,
} from '../../domain/plans';
import {i18n} from '../../i18n';
import {amountSchema, cardSchema} from './formSchemas';

function createFormSchema(plan: Plan) {
  const {minimumCents, maximumCents} = getPaymentLimits(plan);
  const customAmountSchema = amountSchema.pipe(
    z
      .number()
      .min(
        minimumCents,
        i18n.t('payments.sheet.belowMinimum', {
          amount: formatCents(minimumCents),
        }),
      )
      .max(
        maximumCents,
        i18n.t('payments.sheet.overBalance', {
          amount: formatCents(maximumCents),
        }),
      ),
  );
  return z.discriminatedUnion('amountChoice', [
    z.object({
      amountChoice: z.literal('nextDue'),
      amount: z.string().transform(() => getSuggestedCents(plan)),
      card: cardSchema,
    }),
    z.object({
      amountChoice: z.literal('custom'),
      amount: customAmountSchema,
      card: cardSchema,
    }),
  ]);
}

type FormSchema = ReturnType<typeof createFormSchema>;
export type InstallmentFormValues = z.input<FormSchema>;

const DEFAULT_VALUES: InstallmentFormValues = {
  amountChoice: 'nextDue',
  amount: '',
  card: EMPTY_CARD_TEXT,
};

/** The submitted `amount` is in cents, and `card` is the API's card. */
export function useInstallmentForm(plan: Plan) {
  return useForm<InstallmentFormValues, unknown, z.output<FormSchema>>({
    resolver: zodResolver(createFormSchema(plan)),
    mode: 'onTouched',
    defaultValues: DEFAULT_VALUES,
  });
}
