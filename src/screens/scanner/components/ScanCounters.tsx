import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../../components/AppText';
import {
  useGateSession,
  useManifestState,
} from '../../../hooks/scanner/useGateSession';
import type {ColorName} from '../../../theme/colors';
import {formatCount} from '../scannerLabels';

export function ScanCounters({labelColor}: {labelColor: ColorName}) {
  const {t} = useTranslation();
  const {queue} = useGateSession().scanner.dependencies;
  const counters = [
    {
      label: t('scanner.admitted'),
      count: useManifestState(state => state.admittedCount),
    },
    {
      label: t('scanner.unsynced'),
      count: useStore(queue.store, state => state.unsyncedCount),
    },
  ];
  return (
    <View className="flex-row">
      {counters.map(({label, count}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${formatCount(count)} ${label}`}
          className="flex-1 items-center">
          <AppText variant="title" color="white">
            {formatCount(count)}
          </AppText>
          <AppText variant="caption" color={labelColor}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
