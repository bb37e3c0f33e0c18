import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import type {IconName} from '../../../components/icons';
import {SECOND_MS} from '../../../domain/dates';
import {useNow} from '../../../hooks/app/useNow';
import {useIsConnected} from '../../../hooks/app/useRuntime';
import {useManifestState} from '../../../hooks/scanner/useGateSession';
import {useSession} from '../../../hooks/session/useSession';
import type {SyncFailure} from '../../../store/scanner/ManifestSync';
import type {Tone} from '../../../theme/colors';
import {formatRecentTime} from '../scannerLabels';

/** Two missed polls. A request that hangs takes 15 s to fail. */
const STALE_AFTER_MS = 6 * SECOND_MS;

const appearances = {
  current: {tone: 'success', icon: 'tickCircle'},
  updating: {tone: 'warning', icon: 'refresh'},
  offline: {tone: 'warning', icon: 'cloudOff'},
  storage: {tone: 'danger', icon: 'warning'},
  forbidden: {tone: 'danger', icon: 'lock'},
} satisfies Record<string, {tone: Tone; icon: IconName}>;

function getStatus(
  failure: SyncFailure | null,
  isConnected: boolean,
  ageMs: number,
): keyof typeof appearances {
  if (!isConnected || failure === 'server') {
    return 'offline';
  }
  return failure ?? (ageMs > STALE_AFTER_MS ? 'updating' : 'current');
}

/** How old the ticket list is, and why. */
export function ManifestStatusChip() {
  const {t} = useTranslation();
  const {timezone} = useSession().school;
  const now = useNow(2 * SECOND_MS);
  const syncedAt = useManifestState(state => state.syncedAt) ?? now;
  const failure = useManifestState(state => state.failure);
  const status = getStatus(failure, useIsConnected(), now - syncedAt);
  return (
    <View className="items-center px-gutter pt-1">
      <Chip
        {...appearances[status]}
        label={t(`scanner.listStatus.${status}`, {
          time: formatRecentTime(syncedAt, timezone),
        })}
      />
    </View>
  );
}
