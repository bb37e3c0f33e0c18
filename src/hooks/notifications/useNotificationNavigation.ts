import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {showToast} from '../../components/ToastHost';
import type {ReminderTarget} from '../../domain/reminderTypes';
import {usePlatform} from '../app/useRuntime';

/** Opens the target of a tapped reminder, and shows a foreground message as a toast. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const {push, reminders} = usePlatform();

  useEffect(() => {
    function openTarget(target: ReminderTarget) {
      if (target.type === 'game') {
        navigation.navigate('TicketDetail', {
          mode: 'game',
          eventId: target.eventId,
        });
      } else {
        navigation.navigate('Tabs', {screen: 'Payments'}, {pop: true});
      }
    }

    const unsubscribeTaps = reminders.onOpen(openTarget);
    const unsubscribeMessages = push.onMessage(({title, body, target}) =>
      showToast({
        title,
        message: body,
        icon: 'notification',
        onPress: () => openTarget(target),
      }),
    );
    return () => {
      unsubscribeTaps();
      unsubscribeMessages();
    };
  }, [navigation, push, reminders]);
}
