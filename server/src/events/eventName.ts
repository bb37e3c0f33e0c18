import type {Event} from './schemas.js';

/** Such as "Football vs Lakeview Tech". */
export function formatEventName(event: Event): string {
  return `${event.sport} vs ${event.opponent}`;
}
