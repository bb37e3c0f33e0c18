import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useSaleAttempt} from '../../hooks/boxOffice/useSaleAttempt';
import {useUnsyncedScanCount} from '../../hooks/scanner/useUnsyncedScanCount';
import {useSessionStore} from '../../hooks/session/useSession';
import {useTicketWallet} from '../../hooks/tickets/useTicketWallet';
import type {MainScreenProps} from '../../navigation/types';
import {ConsequenceList} from './components/ConsequenceList';

/** Staff work that the school would miss if the user signed out now. */
function UnfinishedWorkBanners() {
  const {t} = useTranslation();
  const unsyncedScanCount = useUnsyncedScanCount();
  const {attempt} = useSaleAttempt();
  return (
    <>
      {unsyncedScanCount > 0 && (
        <Banner
          tone="warning"
          icon="upload"
          title={t('profile.unsyncedScans', {count: unsyncedScanCount})}
          message={t('profile.signOut.scansMessage')}
          className="mb-3.5"
        />
      )}
      {attempt && (
        <Banner
          tone="warning"
          icon="shop"
          title={t('profile.signOut.saleTitle')}
          message={t('profile.signOut.saleMessage')}
          className="mb-3.5"
        />
      )}
    </>
  );
}

export function SignOutSheet({navigation}: MainScreenProps<'SignOut'>) {
  const {t} = useTranslation();
  const signOut = useSessionStore(state => state.signOut);
  const {isOffline} = useTicketWallet();
  return (
    <Sheet
      title={t('profile.signOut.title')}
      onClose={navigation.goBack}
      footer={
        <>
          <Button label={t('profile.signOut.label')} onPress={signOut} />
          <Button
            variant="surface"
            label={t('profile.signOut.cancel')}
            onPress={navigation.goBack}
          />
        </>
      }>
      <UnfinishedWorkBanners />
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloudOff"
          title={t('profile.signOut.offlineTitle')}
          message={t('profile.signOut.offlineMessage')}
          className="mb-3.5"
        />
      )}
      <ConsequenceList
        tone="single"
        consequences={[
          {
            icon: 'ticket',
            title: t('profile.signOut.tickets'),
            detail: t('profile.signOut.ticketsDetail'),
          },
          {
            icon: 'notification',
            title: t('profile.signOut.reminders'),
            detail: t('profile.signOut.remindersDetail'),
          },
        ]}
      />
    </Sheet>
  );
}
