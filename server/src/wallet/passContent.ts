import moment from 'moment-timezone';
import type {Event} from '../events/schemas.js';
import type {School} from '../schools/schemas.js';
import type {Ticket} from '../tickets/schemas.js';

const DEFAULT_COLOR = '#15171C';

export interface PassContent {
  ticket: Ticket;
  event: Event;
  school: School;
}

export function getPassColor(school: School): string {
  return school.color ?? DEFAULT_COLOR;
}

export function getLocalStartTime({event, school}: PassContent): moment.Moment {
  return moment.tz(event.startsAt, school.timezone);
}
