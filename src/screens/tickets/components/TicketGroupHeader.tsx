import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {EventStatusChip} from '../../../components/EventStatusChip';
import {EventSummary} from '../../../components/EventSummary';
import {Perforation} from '../../../components/Perforation';
import type {TicketGroup} from '../../../domain/ticketGroups';
import {useSession} from '../../../hooks/session/useSession';

interface TicketGroupHeaderProps {
  group: TicketGroup;
  now: number;
}

export const TicketGroupHeader = memo(
  ({group: {event, school}, now}: TicketGroupHeaderProps) => {
    const {t} = useTranslation();
    const isChosenSchool = useSession().school.id === school.id;
    return (
      <View className="rounded-t-card bg-surface px-4 pt-4">
        <View accessible role="heading" className="gap-2 pb-1">
          {!isChosenSchool && (
            <AppText variant="overline" color="muted">
              {school.name}
            </AppText>
          )}
          <EventSummary
            event={event}
            timezone={school.timezone}
            trailing={<EventStatusChip event={event} now={now} />}
          />
          {(event.status === 'postponed' || event.status === 'cancelled') && (
            <AppText variant="caption" color="muted">
              {t(`tickets.notices.${event.status}.message`)}
            </AppText>
          )}
        </View>
        <Perforation />
      </View>
    );
  },
);
