import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {formatSeconds} from '../../../domain/signInCode';
import {useSecondsUntil} from '../../../hooks/auth/useSecondsUntil';

interface ResendControlProps {
  /** Unix milliseconds. */
  resendAt: number;
  isLoading: boolean;
  onPress: () => void;
}

/** The optional resend under the code field: a countdown, then a button. */
export function ResendLink({resendAt, isLoading, onPress}: ResendControlProps) {
  const {t} = useTranslation();
  const remainingSeconds = useSecondsUntil(resendAt);
  return (
    <View className="min-h-11 items-start justify-center">
      {remainingSeconds > 0 ? (
        <AppText weight="medium" color="muted">
          {t('auth.code.resendIn', {time: formatSeconds(remainingSeconds)})}
        </AppText>
      ) : (
        <Button
          variant="surface"
          size="small"
          icon="refresh"
          label={t('auth.code.resend')}
          isLoading={isLoading}
          onPress={onPress}
        />
      )}
    </View>
  );
}

/** The main action once the current code has expired or is locked. */
export function NewCodeButton({
  resendAt,
  isLoading,
  onPress,
}: ResendControlProps) {
  const {t} = useTranslation();
  const remainingSeconds = useSecondsUntil(resendAt);
  return (
    <Button
      label={
        remainingSeconds > 0
          ? t('auth.code.requestNewIn', {time: formatSeconds(remainingSeconds)})
          : t('auth.code.requestNew')
      }
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
