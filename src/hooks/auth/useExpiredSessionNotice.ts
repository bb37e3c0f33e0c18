import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/ToastHost';
import {useSessionStore} from '../session/useSession';

/** Explains a sign-out that the user did not ask for. */
export function useExpiredSessionNotice(): void {
  const {t} = useTranslation();
  const hasSessionExpired = useSessionStore(state => state.hasSessionExpired);
  useEffect(() => {
    if (hasSessionExpired) {
      showToast({
        title: t('auth.sessionExpired.title'),
        message: t('auth.sessionExpired.message'),
      });
    }
  }, [hasSessionExpired, t]);
}
