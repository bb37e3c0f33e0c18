import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvents} from '../hooks/schedule/useEvents';
import {EmptyState} from './EmptyState';
import {IconDisc} from './IconDisc';
import {SyncPlaceholder} from './SyncPlaceholder';

interface EventsPlaceholderProps {
  emptyText: {title: string; message: string};
  errorText: {title: string; message: string};
  skeleton: ReactNode;
}

/** The empty, error or loading state of a list of the chosen school's events. */
export function EventsPlaceholder({
  emptyText,
  errorText,
  skeleton,
}: EventsPlaceholderProps) {
  const {t} = useTranslation();
  const schedule = useEvents();
  return (
    <SyncPlaceholder
      state={schedule}
      empty={
        <EmptyState
          illustration={<IconDisc icon="calendar" size={96} />}
          {...emptyText}
          action={{
            label: t('common.checkAgain'),
            isLoading: schedule.isSyncing,
            onPress: schedule.sync,
          }}
        />
      }
      errorText={errorText}
      skeleton={skeleton}
    />
  );
}
