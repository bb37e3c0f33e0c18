import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {usePlatform} from '../../../hooks/app/useRuntime';
import type {NearbyOrder} from '../../../hooks/directory/useNearbyOrder';

interface OrderControlsProps {
  order: NearbyOrder;
  hasQuery: boolean;
}

/** Names the list's order, switches it, and explains a failed switch. */
export function OrderControls({order, hasQuery}: OrderControlsProps) {
  const {t} = useTranslation();
  const {openSettings} = usePlatform();
  const browseOrder = order.coordinates ? 'nearby' : 'alphabetical';
  return (
    <View className="gap-3 pb-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText role="heading" variant="overline" color="muted">
          {t(`directory.order.${hasQuery ? 'search' : browseOrder}`)}
        </AppText>
        {order.coordinates ? (
          <Button
            variant="surface"
            size="small"
            label={t('directory.alphabetical')}
            onPress={order.sortByName}
          />
        ) : (
          <Button
            variant="surface"
            size="small"
            icon="location"
            label={t('directory.nearMe')}
            isLoading={order.isLocating}
            onPress={order.sortByDistance}
          />
        )}
      </View>
      {order.failure === 'denied' && (
        <Banner
          tone="warning"
          icon="location"
          title={t('directory.locationDenied.title')}
          message={t('directory.locationDenied.message')}
          action={{label: t('common.openSettings'), onPress: openSettings}}
        />
      )}
      {order.failure === 'unavailable' && (
        <Banner
          tone="warning"
          icon="location"
          title={t('directory.locationUnavailable.title')}
          message={t('directory.locationUnavailable.message')}
        />
      )}
    </View>
  );
}
