import {useMemo} from 'react';
import {useEvents} from '../../hooks/schedule/useEvents';
import {useSession} from '../../hooks/session/useSession';
import type {LabelContext} from './scannerLabels';

export function useLabelContext(): LabelContext {
  const {timezone} = useSession().school;
  const events = useEvents().data;
  return useMemo(() => ({timezone, events: events ?? []}), [timezone, events]);
}
