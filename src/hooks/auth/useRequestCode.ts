import {useMutation} from '@tanstack/react-query';
import {SECOND_MS} from '../../domain/dates';
import {RESEND_DELAY_SECONDS} from '../../domain/signInCode';
import type {ApiClient} from '../../services/apiClient';
import {getRetryAfterSeconds, requestSignInCode} from '../../services/auth';
import {useRuntime} from '../app/useRuntime';

interface CodeRequest {
  /** False when the server kept the code that it sent moments ago. */
  isNewCode: boolean;
  /** When another code may be requested, in Unix milliseconds. */
  resendAt: number;
}

async function requestCode(
  api: ApiClient,
  email: string,
): Promise<CodeRequest> {
  try {
    await requestSignInCode(api, email);
    return {
      isNewCode: true,
      resendAt: Date.now() + RESEND_DELAY_SECONDS * SECOND_MS,
    };
  } catch (error) {
    const delaySeconds = getRetryAfterSeconds(error);
    if (delaySeconds === undefined || delaySeconds > RESEND_DELAY_SECONDS) {
      throw error;
    }
    return {isNewCode: false, resendAt: Date.now() + delaySeconds * SECOND_MS};
  }
}

/** Succeeds within the resend delay too, because the earlier code is still valid. */
export function useRequestCode() {
  const {publicApi} = useRuntime();
  return useMutation({
    mutationFn: (email: string) => requestCode(publicApi, email),
  });
}
