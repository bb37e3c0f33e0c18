import {useEffect} from 'react';
import {formatInstant} from '../../domain/dates';
import {
  getGameReminders,
  selectUpcomingReminders,
} from '../../domain/reminders';
import type {TicketedGame} from '../../domain/ticketedGames';
import type {Reminder} from '../../domain/reminderTypes';
import {i18n} from '../../i18n';
import {formatMatchup} from '../../i18n/labels';
import {usePlatform} from '../app/useRuntime';
import {getPaymentReminders} from '../payments/paymentReminders';
import {usePlans} from '../payments/usePlans';
import {useTicketWallet} from '../tickets/useTicketWallet';
import {useNotificationPermission} from './useNotificationPermission';

function formatGameReminder({event, school, validTicketCount}: TicketedGame) {
  return {
    title: i18n.t('notifications.game.title', {
      sport: event.sport,
      matchup: formatMatchup(event),
      time: formatInstant(event.startsAt, school.timezone, 'time'),
    }),
    body: i18n.t('notifications.game.body', {
      school: school.name,
      venue: event.venue,
      count: validTicketCount,
    }),
  };
}

/** Replaces the scheduled reminders after each sync. Missing data changes nothing. */
export function useReminderSync(): void {
  const scheduler = usePlatform().reminders;
  const {isEnabled} = useNotificationPermission();
  const walletSnapshot = useTicketWallet().snapshot;
  const plansSnapshot = usePlans().snapshot;

  useEffect(() => {
    function replaceReminders(reminders: Reminder[]) {
      // The next sync repeats a failed replacement.
      scheduler.replaceAll(reminders).catch(() => undefined);
    }

    if (isEnabled === false) {
      replaceReminders([]);
    } else if (isEnabled && walletSnapshot && plansSnapshot) {
      const now = Date.now();
      const reminders = [
        ...getGameReminders(walletSnapshot.data, now, formatGameReminder),
        ...getPaymentReminders(plansSnapshot.data, now),
      ];
      replaceReminders(selectUpcomingReminders(reminders, now));
    }
  }, [scheduler, isEnabled, walletSnapshot, plansSnapshot]);
}
