import {queryOptions, useQuery, type QueryClient} from '@tanstack/react-query';
import {nanoid} from 'nanoid/non-secure';
import {SECOND_MS} from '../../domain/dates';
import {ApiError} from '../../services/ApiError';
import {
  resolvePayment,
  sendPayment,
  type PaymentEndpoint,
  type PaymentOutcome,
} from '../../services/paymentRequests';
import {useSession} from '../session/useSession';

const CHECK_INTERVAL_MS = 2 * SECOND_MS;

export interface PaymentKind<Details, Result> extends PaymentEndpoint<
  Details,
  Result
> {
  /** Unique among kinds; part of the storage key. */
  name: string;
  /** Runs when the attempt ends. result is undefined if it failed or was abandoned. */
  onSettled?(queryClient: QueryClient, result: Result | undefined): void;
}

interface SavedAttempt<Details> {
  id: string;
  details: Details;
}

type PaymentAttempt<Details, Result> = SavedAttempt<Details> &
  ({status: 'sending'} | PaymentOutcome<Result>);

function getRefusal(
  attempt: PaymentAttempt<unknown, unknown> | null | undefined,
): ApiError | undefined {
  return attempt?.status === 'checking' ? attempt.refusal : undefined;
}

/**
 * The one payment of this kind that is under way or has not been dismissed,
 * shared by every caller. Its id is saved before the request is sent, so after
 * a lost response or a restart the hook asks the server how it ended.
 */
export function usePaymentAttempt<Details, Result>(
  kind: PaymentKind<Details, Result>,
) {
  const {api, storage, queryClient} = useSession().scope;
  const documentName = `paymentAttempts/${kind.name}`;

  const attemptOptions = queryOptions({
    queryKey: ['paymentAttempt', kind.name],
    queryFn: async (): Promise<PaymentAttempt<Details, Result> | null> => {
      const saved = await storage.read<SavedAttempt<Details>>(documentName);
      return saved ? {...saved, status: 'checking'} : null;
    },
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  const {queryKey} = attemptOptions;
  const {data: attempt = null, isPending} = useQuery(attemptOptions);

  function recordOutcome(
    {id, details}: SavedAttempt<Details>,
    outcome: PaymentOutcome<Result>,
  ) {
    if (queryClient.getQueryData(queryKey)?.id !== id) {
      return;
    }
    queryClient.setQueryData(queryKey, {id, details, ...outcome});
    if (outcome.status !== 'checking') {
      const result =
        outcome.status === 'succeeded' ? outcome.result : undefined;
      kind.onSettled?.(queryClient, result);
    }
  }

  useQuery({
    queryKey: ['paymentOutcome', attempt?.id],
    enabled: attempt?.status === 'checking',
    queryFn: async () => {
      if (attempt) {
        recordOutcome(attempt, await resolvePayment(api, kind, attempt.id));
      }
      return null;
    },
    refetchInterval: CHECK_INTERVAL_MS,
    gcTime: 0,
  });

  /**
   * Saves details, then sends body, which may hold a card and is never kept.
   * Does nothing while an earlier attempt may have charged. Never rejects.
   */
  async function submitPayment(details: Details, body: object): Promise<void> {
    const current = queryClient.getQueryData(queryKey);
    if (isPending || (current && current.status !== 'failed')) {
      return;
    }
    const saved = {id: nanoid(), details};
    queryClient.setQueryData(queryKey, {...saved, status: 'sending'});
    try {
      await storage.write({[documentName]: saved});
    } catch {
      const error = new ApiError(
        'storage_failed',
        `Cannot save ${documentName}`,
      );
      recordOutcome(saved, {status: 'failed', error});
      return;
    }
    const outcome = await sendPayment(api, kind, details, {
      ...body,
      id: saved.id,
    });
    recordOutcome(saved, outcome);
  }

  function forgetAttempt(): void {
    queryClient.setQueryData(queryKey, null);
    // If the removal fails, the next launch only shows the attempt again.
    storage.remove([documentName]).catch(() => undefined);
  }

  /** Forgets an attempt whose outcome the user has seen; keeps any other. */
  function dismissAttempt(): void {
    const status = queryClient.getQueryData(queryKey)?.status;
    if (status === 'succeeded' || status === 'failed') {
      forgetAttempt();
    }
  }

  /** Forgets an attempt whose check was refused, though it may have charged. */
  function abandonAttempt(): void {
    if (getRefusal(queryClient.getQueryData(queryKey))) {
      forgetAttempt();
      kind.onSettled?.(queryClient, undefined);
    }
  }

  return {
    attempt,
    refusal: getRefusal(attempt),
    isLoaded: !isPending,
    submit: submitPayment,
    dismiss: dismissAttempt,
    abandon: abandonAttempt,
  };
}
