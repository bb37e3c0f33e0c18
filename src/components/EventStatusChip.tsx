import {useTranslation} from 'react-i18next';
import {isEventLive} from '../domain/events';
import type {SchoolEvent} from '../domain/models';
import {Chip} from './Chip';

interface EventStatusChipProps {
  event: SchoolEvent;
  now: number;
}

/** Live, Postponed or Cancelled. Renders nothing for any other event. */
export function EventStatusChip({event, now}: EventStatusChipProps) {
  const {t} = useTranslation();
  if (event.status === 'postponed') {
    return <Chip tone="warning" label={t('common.eventStatus.postponed')} />;
  }
  if (event.status === 'cancelled') {
    return <Chip tone="danger" label={t('common.eventStatus.cancelled')} />;
  }
  if (isEventLive(event, now)) {
    return <Chip tone="danger" label={t('common.eventStatus.live')} />;
  }
  return null;
}
