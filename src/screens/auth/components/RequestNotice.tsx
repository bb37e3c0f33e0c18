import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useIsConnected} from '../../../hooks/app/useRuntime';
import {getSignInErrorMessage} from '../signInErrors';

interface RequestNoticeProps {
  errorTitle: string;
  error: Error | null;
}

/** Explains a failed sign-in request, or warns that there is no connection. */
export function RequestNotice({errorTitle, error}: RequestNoticeProps) {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  if (error) {
    return (
      <Banner
        tone="danger"
        icon="warning"
        title={errorTitle}
        message={getSignInErrorMessage(error)}
      />
    );
  }
  if (!isConnected) {
    return (
      <Banner
        tone="warning"
        icon="cloudOff"
        title={t('auth.offline.title')}
        message={t('auth.offline.message')}
      />
    );
  }
  return null;
}
