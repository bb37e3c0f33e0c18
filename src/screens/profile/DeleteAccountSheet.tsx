import {usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/ToastHost';
import {useNow} from '../../hooks/app/useNow';
import {useIsConnected} from '../../hooks/app/useRuntime';
import {usePlans} from '../../hooks/payments/usePlans';
import {useDeleteAccount} from '../../hooks/profile/useDeleteAccount';
import {useUnsyncedScanCount} from '../../hooks/scanner/useUnsyncedScanCount';
import {useSession} from '../../hooks/session/useSession';
import {useTicketWallet} from '../../hooks/tickets/useTicketWallet';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {MainScreenProps} from '../../navigation/types';
import {ConsequenceList} from './components/ConsequenceList';
import {listDeletionConsequences} from './deletionConsequences';

export function DeleteAccountSheet({
  navigation,
}: MainScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const {user} = useSession();
  const isConnected = useIsConnected();
  const wallet = useTicketWallet().data;
  const plans = usePlans().data;
  const unsyncedScanCount = useUnsyncedScanCount();
  const consequences = listDeletionConsequences(
    {wallet, plans, unsyncedScanCount},
    useNow(),
  );
  const deletion = useDeleteAccount(() =>
    showToast({title: t('profile.deletion.done'), icon: 'tickCircle'}),
  );
  // The sheet stays open until the request ends, so that a failure is seen.
  usePreventRemove(deletion.isPending, () => undefined);

  return (
    <Sheet
      title={t('profile.deletion.title')}
      subtitle={user.email}
      onClose={navigation.goBack}
      footer={
        <>
          <Button
            variant="danger"
            label={t('profile.deletion.confirm')}
            isLoading={deletion.isPending}
            isDisabled={!isConnected}
            onPress={() => deletion.mutate()}
          />
          <Button
            variant="surface"
            label={t('profile.deletion.cancel')}
            isDisabled={deletion.isPending}
            onPress={navigation.goBack}
          />
        </>
      }>
      {!isConnected && (
        <Banner
          tone="warning"
          icon="cloudOff"
          title={t('profile.deletion.offlineTitle')}
          message={t('profile.deletion.offlineMessage')}
          className="mb-3.5"
        />
      )}
      {isConnected && deletion.isError && (
        <Banner
          tone="danger"
          icon="warning"
          title={t('profile.deletion.failed')}
          message={getErrorMessage(deletion.error)}
          className="mb-3.5"
        />
      )}
      <AppText color="muted" className="mb-3.5">
        {t('profile.deletion.warning')}
      </AppText>
      <ConsequenceList tone="danger" consequences={consequences} />
    </Sheet>
  );
}
