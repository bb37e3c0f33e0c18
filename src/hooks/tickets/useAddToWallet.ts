import {useMutation} from '@tanstack/react-query';
import {createWalletPass, recordWalletAdded} from '../../services/walletPasses';
import {usePlatform} from '../app/useRuntime';
import {useSession} from '../session/useSession';
import {useTicketWallet} from './useTicketWallet';

type AddToWalletOutcome = 'added' | 'cancelled' | 'unavailable';

export function useAddToWallet(ticketId: string) {
  const {wallet} = usePlatform();
  const {api} = useSession().scope;
  const {sync} = useTicketWallet();

  return useMutation({
    mutationFn: async (): Promise<AddToWalletOutcome> => {
      if (!(await wallet.isAvailable())) {
        return 'unavailable';
      }
      return wallet.addPass(
        await createWalletPass(api, ticketId, wallet.platform),
      );
    },
    onSuccess: outcome => {
      if (outcome === 'added') {
        // The pass is in the wallet whether or not the server records it.
        recordWalletAdded(api, ticketId).then(
          () => sync(),
          () => undefined,
        );
      }
    },
  });
}
