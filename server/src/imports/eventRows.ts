import {z} from 'zod';
import {seasonNameSchema} from '../events/seasons.js';
import {newEventSchema} from '../events/service.js';
import {
  dateSchema,
  resolveInstant,
  splitDateTime,
  timeSchema,
} from './dates.js';
import type {ColumnNames} from './header.js';
import type {Row} from './rows.js';
import {createMatchKey, listSchema} from './values.js';

export const EVENT_COLUMN_NAMES: ColumnNames = {
  required: ['sport', 'opponent', 'home', 'venue', 'date'],
  optional: ['time', 'gates', 'season'],
  aliases: {
    home: ['home/away', 'h/a'],
    venue: ['location'],
    date: ['start date', 'game date', 'starts at'],
    time: ['start time', 'game time'],
    gates: ['gate'],
  },
};

const homeSchema = z
  .string()
  .transform(createMatchKey)
  .pipe(
    z.stringbool({
      truthy: ['home', 'h', 'yes', 'y', 'true', '1'],
      falsy: ['away', 'a', 'neutral', 'n', 'no', 'false', '0'],
      error: 'Expected home or away',
    }),
  );

const {sport, opponent, venue, gates} = newEventSchema.shape;

/** The `date` cell may hold the time too, where the `time` cell is empty. */
function separateTime(cells: {date?: string; time?: string}) {
  return cells.date && !cells.time
    ? {...cells, ...splitDateTime(cells.date)}
    : cells;
}

export function createEventRowSchema(timezone: string) {
  return z
    .preprocess(
      separateTime,
      z.object({
        sport,
        opponent,
        home: homeSchema,
        venue,
        date: dateSchema,
        time: timeSchema,
        gates: listSchema.pipe(gates.unwrap()).optional(),
        season: seasonNameSchema.optional(),
      }),
    )
    .transform(({date, time, ...row}, context) => ({
      ...row,
      startsAt: resolveInstant({date, time}, timezone, context),
    }));
}

export type EventRow = Row<z.output<ReturnType<typeof createEventRowSchema>>>;
