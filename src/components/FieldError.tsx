import {clsx} from 'clsx';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/app/useAnnouncement';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** The line under a field. It keeps its height when there is no message. */
export function FieldError({message}: {message?: string}) {
  useAnnouncement(message);
  return (
    <View
      className={clsx('min-h-6 flex-row gap-1.5 pt-1.5', message && 'pb-1.5')}>
      {message && (
        <>
          <Icon name="info" size={16} color="danger" />
          <AppText
            role="alert"
            variant="caption"
            color="danger"
            className="flex-1">
            {message}
          </AppText>
        </>
      )}
    </View>
  );
}
