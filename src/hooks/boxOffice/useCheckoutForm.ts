import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {EMPTY_CARD_TEXT} from '../../domain/card';
import {createEmailSchema} from '../../domain/email';
import {formatCents} from '../../domain/money';
import type {Payment} from '../../domain/sale';
import {i18n} from '../../i18n';
import {amountSchema, cardSchema} from '../payments/formSchemas';
import {useSaleDraft} from './useSaleDraft';

export interface CheckoutValues {
  buyerEmail: string;
  payment: Payment;
}

const buyerEmailSchema = z
  .string()
  .trim()
  .min(1, i18n.t('boxOffice.checkout.missingEmail'))
  .pipe(createEmailSchema(i18n.t('common.invalidEmail')));

/** Validates the email, and only the fields of the chosen method. */
function createCheckoutSchema(totalCents: number) {
  const tenderedSchema = amountSchema.refine(
    cents => cents >= totalCents,
    i18n.t('boxOffice.checkout.tooLittleCash', {
      total: formatCents(totalCents),
    }),
  );
  const cashSchema = z
    .object({
      method: z.literal('cash'),
      buyerEmail: buyerEmailSchema,
      tendered: tenderedSchema,
    })
    .transform(({method, buyerEmail, tendered}): CheckoutValues => ({
      buyerEmail,
      payment: {method, tenderedCents: tendered},
    }));
  const cardPaymentSchema = z
    .object({
      method: z.literal('card'),
      buyerEmail: buyerEmailSchema,
      card: cardSchema,
    })
    .transform(({method, buyerEmail, card}): CheckoutValues => ({
      buyerEmail,
      payment: {method, card},
    }));
  return z.discriminatedUnion('method', [cashSchema, cardPaymentSchema]);
}

/** The checkout fields as typed. */
export type CheckoutText = z.input<ReturnType<typeof createCheckoutSchema>>;

/** The checkout form. The email and the method survive a trip back to the cart. */
export function useCheckoutForm(totalCents: number) {
  const {buyerEmail, method, saveCheckout} = useSaleDraft(draft => draft);
  const isFree = totalCents === 0;
  const form = useForm({
    resolver: zodResolver(createCheckoutSchema(totalCents)),
    defaultValues: {
      buyerEmail,
      method: isFree ? 'cash' : method,
      tendered: isFree ? formatCents(0) : '',
      card: EMPTY_CARD_TEXT,
    },
  });

  useEffect(() => () => saveCheckout(form.getValues()), [form, saveCheckout]);

  return form;
}
