import type {QueryClient} from '@tanstack/react-query';
import type {InstallmentResult, Plan} from '../../domain/plans';
import {
  installmentEndpoint,
  type InstallmentDetails,
} from '../../services/plans';
import {getSnapshotKey} from '../../services/snapshotSync';
import type {Snapshot} from '../../storage/snapshots';
import {ticketWalletResource} from '../tickets/useTicketWallet';
import {usePaymentAttempt, type PaymentKind} from './usePaymentAttempt';
import {plansResource} from './usePlans';

/** Shows the new balance at once, then syncs it and the tickets' warnings. */
function refreshAfterPayment(
  queryClient: QueryClient,
  result: InstallmentResult | undefined,
): void {
  const plansKey = getSnapshotKey(plansResource.name);
  if (result) {
    queryClient.setQueryData<Snapshot<Plan[]>>(
      plansKey,
      snapshot =>
        snapshot && {
          ...snapshot,
          data: snapshot.data.map(plan =>
            plan.id === result.plan.id ? result.plan : plan,
          ),
        },
    );
    queryClient.invalidateQueries({
      queryKey: getSnapshotKey(ticketWalletResource.name),
    });
  }
  queryClient.invalidateQueries({queryKey: plansKey});
}

const installmentKind: PaymentKind<InstallmentDetails, InstallmentResult> = {
  ...installmentEndpoint,
  name: 'installment',
  onSettled: refreshAfterPayment,
};

export function useInstallmentPayment() {
  return usePaymentAttempt(installmentKind);
}
