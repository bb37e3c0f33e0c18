import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {MAX_TICKET_COUNT, type Cart} from '../../../domain/cart';
import {formatCents} from '../../../domain/money';
import {useAnnouncement} from '../../../hooks/app/useAnnouncement';
import {useBottomPadding} from '../../../hooks/app/useBottomPadding';
import {i18n} from '../../../i18n';
import {joinDetails} from '../../../i18n/labels';
import {formatPrice} from '../labels';

const upwardShadow = {boxShadow: '0 -6px 20px rgba(0, 0, 0, 0.1)'};

function describeContents({lines, ticketCount}: Cart): string {
  if (ticketCount === 0) {
    return i18n.t('boxOffice.cart.emptyHint');
  }
  if (ticketCount >= MAX_TICKET_COUNT) {
    return i18n.t('boxOffice.cart.fullHint');
  }
  return joinDetails(
    ...lines.map(({quantity, name}) =>
      i18n.t('boxOffice.cart.line', {quantity, name}),
    ),
  );
}

interface CartFooterProps {
  cart: Cart;
  isDisabled: boolean;
  onCheckOut: () => void;
}

export function CartFooter({cart, isDisabled, onCheckOut}: CartFooterProps) {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const isEmpty = cart.ticketCount === 0;
  const ticketCount = t('common.ticketCount', {count: cart.ticketCount});
  const total = isEmpty ? formatCents(0) : formatPrice(cart.totalCents);
  useAnnouncement(isEmpty ? undefined : joinDetails(ticketCount, total));

  return (
    <View
      className="-mx-px -mt-6 gap-3 rounded-t-hero border border-b-0 border-border bg-surface px-gutter pt-5"
      style={[upwardShadow, {paddingBottom}]}>
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText weight="semibold">{ticketCount}</AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {isDisabled ? t('boxOffice.cart.paused') : describeContents(cart)}
          </AppText>
        </View>
        <AppText variant="title">{total}</AppText>
      </View>
      <Button
        label={t('boxOffice.checkOut')}
        isDisabled={isEmpty || isDisabled}
        onPress={onCheckOut}
      />
    </View>
  );
}
