import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/Skeleton';
import {SyncPlaceholder} from '../../../components/SyncPlaceholder';
import {useTicketWallet} from '../../../hooks/tickets/useTicketWallet';

/** Shows empty only once the wallet has loaded, so no ticket seems to be lost. */
export function WalletPlaceholder({empty}: {empty: ReactNode}) {
  const {t} = useTranslation();
  return (
    <SyncPlaceholder
      state={useTicketWallet()}
      empty={empty}
      errorText={t('tickets.notLoaded', {returnObjects: true})}
      skeleton={
        <Skeleton>
          <SkeletonBlock className="h-40 rounded-hero" />
          <SkeletonRows rowCount={3} />
          <SkeletonRows rowCount={2} />
        </Skeleton>
      }
    />
  );
}
