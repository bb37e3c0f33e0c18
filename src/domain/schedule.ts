import {formatInstant} from './dates';
import {compareByStartTime, findNextEvent} from './events';
import type {SchoolEvent} from './models';

interface GameResult {
  outcome: 'win' | 'loss' | 'tie';
  scoreUs: number;
  scoreThem: number;
}

/** An event with its position in its month, in the school's timezone. */
export interface ScheduleEntry {
  event: SchoolEvent;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

export function getGameResult(event: SchoolEvent): GameResult | undefined {
  const {status, scoreUs, scoreThem} = event;
  if (status !== 'final' || scoreUs === null || scoreThem === null) {
    return undefined;
  }
  if (scoreUs === scoreThem) {
    return {outcome: 'tie', scoreUs, scoreThem};
  }
  return {outcome: scoreUs > scoreThem ? 'win' : 'loss', scoreUs, scoreThem};
}

/** The distinct sports, those with the most events first. */
export function listSports(events: SchoolEvent[]): string[] {
  const eventCounts = new Map<string, number>();
  for (const {sport} of events) {
    eventCounts.set(sport, (eventCounts.get(sport) ?? 0) + 1);
  }
  return [...eventCounts].sort((a, b) => b[1] - a[1]).map(([sport]) => sport);
}

/** The events of sport, or of all sports when it is null, by start time. */
export function selectSportEvents(
  events: SchoolEvent[],
  sport: string | null,
): SchoolEvent[] {
  return events
    .filter(event => sport === null || event.sport === sport)
    .sort(compareByStartTime);
}

/** The index of the next game, or the length when every game is over. */
export function findNextEventIndex(
  sortedEvents: SchoolEvent[],
  now: number,
): number {
  const nextEvent = findNextEvent(sortedEvents, now);
  return nextEvent ? sortedEvents.indexOf(nextEvent) : sortedEvents.length;
}

export function createScheduleEntries(
  sortedEvents: SchoolEvent[],
  timezone: string,
): ScheduleEntry[] {
  const months = sortedEvents.map(event =>
    formatInstant(event.startsAt, timezone, 'monthYear'),
  );
  return sortedEvents.map((event, index) => ({
    event,
    isFirstOfMonth: months[index] !== months[index - 1],
    isLastOfMonth: months[index] !== months[index + 1],
  }));
}
