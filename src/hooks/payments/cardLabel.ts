import type {Installment} from '../../domain/plans';

/** "Visa •••• 4242", or undefined when no card was charged. */
export function formatCardLabel({
  cardBrand,
  cardLastFour,
}: Pick<Installment, 'cardBrand' | 'cardLastFour'>): string | undefined {
  return cardBrand === null ? undefined : `${cardBrand} •••• ${cardLastFour}`;
}
