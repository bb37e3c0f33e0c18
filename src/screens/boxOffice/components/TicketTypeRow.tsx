import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {getRemainingCount, type TicketType} from '../../../domain/cart';
import {useSaleDraft} from '../../../hooks/boxOffice/useSaleDraft';
import {joinDetails} from '../../../i18n/labels';
import {formatPrice} from '../labels';

interface TicketTypeRowProps {
  type: TicketType;
  isCartFull: boolean;
}

/** The quantity can exceed the remaining count, because the server decides. */
export const TicketTypeRow = memo(({type, isCartFull}: TicketTypeRowProps) => {
  const {t} = useTranslation();
  const quantity = useSaleDraft(draft => draft.quantities[type.id] ?? 0);
  const setQuantity = useSaleDraft(draft => draft.setQuantity);
  const {name} = type;
  const remainingCount = getRemainingCount(type);
  const isSoldOut = remainingCount === 0;

  return (
    <View className="min-h-[72px] flex-row flex-wrap content-center items-center justify-end gap-2 py-3.5">
      <View accessible className="shrink grow basis-28">
        <AppText weight="semibold">{name}</AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(
            formatPrice(type.priceCents),
            t('boxOffice.cart.remaining', {count: remainingCount}),
          )}
        </AppText>
        {quantity > remainingCount && (
          <AppText role="alert" variant="caption" color="danger">
            {t('boxOffice.cart.excess', {count: quantity - remainingCount})}
          </AppText>
        )}
      </View>
      {isSoldOut && quantity === 0 ? (
        <Chip label={t('boxOffice.soldOut')} />
      ) : (
        <View className="flex-row items-center">
          <IconButton
            icon="minus"
            variant="secondary"
            label={t('boxOffice.cart.remove', {name})}
            isDisabled={quantity === 0}
            onPress={() => setQuantity(type.id, quantity - 1)}
          />
          <AppText
            variant="subheading"
            aria-label={t('boxOffice.cart.line', {quantity, name})}
            className="min-w-10 text-center">
            {quantity}
          </AppText>
          <IconButton
            icon="add"
            variant="primary"
            label={t('boxOffice.cart.add', {name})}
            isDisabled={isSoldOut || isCartFull}
            onPress={() => setQuantity(type.id, quantity + 1)}
          />
        </View>
      )}
    </View>
  );
});
