import {z} from 'zod';
import {groupItemsBy} from '../collections.js';
import {emailSchema} from '../http/schemas.js';
import {planTermsSchema, type PlanTerms} from '../purchases/plans.js';
import {createDisplayTextSchema} from '../validation.js';
import {dateSchema, formatLocalTime} from './dates.js';
import type {ColumnNames} from './header.js';
import type {SchoolTicketType} from './queries.js';
import type {Row} from './rows.js';
import {countSchema, createMatchKey, dollarsSchema} from './values.js';

const MAXIMUM_QUANTITY = 100;

const PLAN_COLUMN_BY_TERM = {
  name: 'plan_name',
  totalCents: 'plan_total',
  paidCents: 'plan_paid',
  installmentCents: 'plan_installment',
  firstDueDate: 'plan_first_due',
} as const satisfies Record<keyof PlanTerms, string>;

const labelSchema = createDisplayTextSchema(80).optional();

/** Undoes what a spreadsheet does to a number, so that "001041" stays one order. */
const referenceSchema = createDisplayTextSchema(80)
  .refine(
    text => !/^\d\.\d+E\+\d+$/i.test(text),
    'A spreadsheet rounded this number. Export the column as text',
  )
  .transform(text => {
    const digits = /^#?0*([\d,]+)(\.0+)?$/.exec(text)?.[1];
    return digits?.replaceAll(',', '') ?? text.toUpperCase();
  });

const cellsSchema = z.object({
  email: emailSchema,
  type: z.string(),
  game_date: dateSchema.optional(),
  quantity: countSchema.pipe(z.int().min(1).max(MAXIMUM_QUANTITY)).default(1),
  section: labelSchema,
  row: labelSchema,
  seat: labelSchema,
  lot: labelSchema,
  order: referenceSchema.optional(),
  plan_name: z.string().optional(),
  plan_total: dollarsSchema.optional(),
  plan_paid: dollarsSchema.optional(),
  plan_installment: dollarsSchema.optional(),
  plan_first_due: dateSchema.optional(),
});

type Cells = z.output<typeof cellsSchema>;

export const TICKET_COLUMN_NAMES: ColumnNames = {
  required: ['email', 'type'],
  optional: Object.keys(cellsSchema.omit({email: true, type: true}).shape),
  aliases: {
    email: ['email address'],
    type: ['ticket type'],
    game_date: ['event date'],
    quantity: ['qty'],
    section: ['sec'],
    seat: ['seats', 'seat no', 'seat number'],
    lot: ['parking lot'],
    order: ['order id', 'order no', 'order number'],
    plan_first_due: ['plan first due date'],
  },
};

/** Returns a function that finds a row's ticket type, or adds an issue. */
function createTypeResolver(types: SchoolTicketType[], timezone: string) {
  const datedTypes = types.map(type => ({
    type,
    gameDate:
      type.eventStartsAt &&
      formatLocalTime(type.eventStartsAt, timezone).slice(0, 10),
  }));
  const typesById = groupItemsBy(datedTypes, ({type}) => type.id);
  const typesByName = groupItemsBy(datedTypes, ({type}) =>
    createMatchKey(type.name),
  );
  return (cells: Cells, context: z.RefinementCtx) => {
    const namedTypes =
      typesById.get(cells.type) ??
      typesByName.get(createMatchKey(cells.type)) ??
      [];
    const matches = namedTypes.filter(
      ({gameDate}) =>
        !cells.game_date || !gameDate || gameDate === cells.game_date,
    );
    if (matches.length === 1) {
      return matches[0]?.type;
    }
    context.addIssue({
      code: 'custom',
      path: ['type'],
      message:
        matches.length > 1
          ? `${matches.length} ticket types have this name. Give the game_date column, or the id from "ticket-types list"`
          : `Expected the name or id of a ticket type${cells.game_date ? ` for a game on ${cells.game_date}` : ''}, as in "ticket-types list"`,
    });
    return undefined;
  };
}

function parsePlan(
  cells: Cells,
  defaultName: string,
  context: z.RefinementCtx,
): PlanTerms | undefined {
  const planColumns = Object.values(PLAN_COLUMN_BY_TERM);
  if (planColumns.every(column => cells[column] === undefined)) {
    return undefined;
  }
  const result = planTermsSchema.safeParse({
    name: cells.plan_name ?? defaultName,
    totalCents: cells.plan_total,
    // Required here, so that a misspelt heading cannot bill a fan twice.
    paidCents: cells.plan_paid ?? null,
    installmentCents: cells.plan_installment,
    firstDueDate: cells.plan_first_due,
  });
  for (const issue of result.error?.issues ?? []) {
    const column = PLAN_COLUMN_BY_TERM[issue.path[0] as keyof PlanTerms];
    context.addIssue({...issue, path: [column]});
  }
  return result.data;
}

/** Joins separate cells as "Sec 104 · Row F · Seat 12". */
function formatSeat({section, row, seat}: Cells): string | undefined {
  if (!section && !row) {
    return seat;
  }
  return [
    section && `Sec ${section}`,
    row && `Row ${row}`,
    seat && `Seat ${seat}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function createTicketRowSchema(
  types: SchoolTicketType[],
  timezone: string,
) {
  const resolveType = createTypeResolver(types, timezone);
  return cellsSchema.transform((cells, context) => {
    const type = resolveType(cells, context);
    if (!type) {
      return z.NEVER;
    }
    return {
      email: cells.email,
      type,
      quantity: cells.quantity,
      seat: formatSeat(cells),
      // A section, or a label such as "General admission", holds many fans.
      hasNumberedSeat: /\d/.test(cells.seat ?? ''),
      lot: cells.lot,
      reference: cells.order,
      plan: parsePlan(cells, type.name, context),
    };
  });
}

export type TicketRow = Row<z.output<ReturnType<typeof createTicketRowSchema>>>;
