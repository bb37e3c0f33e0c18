import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {showToast} from '../../../components/ToastHost';
import type {Ticket} from '../../../domain/models';
import {useAddToWallet} from '../../../hooks/tickets/useAddToWallet';
import {getErrorCode, NO_RESPONSE} from '../../../services/ApiError';

type FailureReason = 'noWallet' | 'offline' | 'notOffered' | 'failed';

function getFailureReason(error: Error): FailureReason {
  switch (getErrorCode(error)) {
    case NO_RESPONSE:
      return 'offline';
    case 'wallet_unavailable':
      return 'notOffered';
    default:
      return 'failed';
  }
}

export function AddToWalletButton({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const {mutateAsync, data, isPending} = useAddToWallet(ticket.id);
  const isAdded = ticket.walletAdded || data === 'added';

  function showFailure(reason: FailureReason) {
    showToast({
      icon: 'wallet',
      title: t(`wallet.failures.${reason}`),
      message: t('wallet.codeStillWorks'),
    });
  }

  function addPass() {
    mutateAsync().then(
      outcome => outcome === 'unavailable' && showFailure('noWallet'),
      error => showFailure(getFailureReason(error)),
    );
  }

  // An added pass can be added again: the fan may have deleted it or changed phones.
  return (
    <Button
      variant="black"
      icon={isAdded ? 'tickCircle' : 'wallet'}
      label={t(isAdded ? 'wallet.added' : 'wallet.add')}
      isLoading={isPending}
      onPress={addPass}
    />
  );
}
