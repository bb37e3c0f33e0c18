import fc from 'fast-check';
import {expect, it} from 'vitest';
import {MINUTE_MS} from '../clock.js';
import {createGateFixture, createScanFixture} from '../testing/gateFixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {voidTicket} from '../tickets/revocation.js';
import {recordScanBatch} from './batchUpload.js';

const context = await createTestContext();

const TICKET_COUNT = 3;

// Few distinct values, so that tickets conflict and times tie.
const scanSpecsArbitrary = fc.array(
  fc.record({
    ticketIndex: fc.nat(TICKET_COUNT - 1),
    ageMinutes: fc.nat(3),
    gate: fc.constantFrom('North', 'South', 'East'),
    result: fc.constantFrom('accept', 'accept', 'accept', 'reject_used'),
  }),
  {minLength: 2, maxLength: 10},
);

/** Batches of scan indexes, in which each scan occurs once or twice. */
function createUploadsArbitrary(scanCount) {
  const indexes = [...Array(scanCount).keys()];
  return fc
    .tuple(fc.subarray(indexes), fc.integer({min: 1, max: 4}))
    .chain(([repeatedIndexes, batchSize]) => {
      const uploads = [...indexes, ...repeatedIndexes];
      return fc
        .shuffledSubarray(uploads, {minLength: uploads.length})
        .map(order =>
          Array.from({length: Math.ceil(order.length / batchSize)}, (_, n) =>
            order.slice(n * batchSize, (n + 1) * batchSize),
          ),
        );
    });
}

/** Uploads to a new event whose last ticket is voided, and returns its state. */
async function getStateAfterUploads(scanSpecs, uploads) {
  const {staff, event, tickets} = await createGateFixture(
    context,
    TICKET_COUNT,
  );
  await context.runInTransaction(transaction =>
    voidTicket(transaction, tickets.at(-1).id),
  );
  const now = context.clock.now();
  const scans = scanSpecs.map(({ticketIndex, ageMinutes, ...spec}, index) =>
    createScanFixture(context, tickets[ticketIndex], {
      ...spec,
      id: `${event.id}-${index}`,
      scannedAt: new Date(now - ageMinutes * MINUTE_MS).toISOString(),
    }),
  );

  for (const batch of uploads) {
    await recordScanBatch(context, staff.id, {
      sentAt: now.toISOString(),
      scans: batch.map(index => scans[index]),
    });
  }

  const scanRows = await context.pool.query(
    'SELECT scanned_at, gate, result, flagged FROM scans WHERE event_id = $1 ORDER BY id',
    [event.id],
  );
  const ticketRows = await context.pool.query(
    `SELECT status, used_at, used_gate, split_part(used_scan_id, '-', 2) AS scan_index
     FROM tickets WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [tickets.map(ticket => ticket.id)],
  );
  return {scans: scanRows.rows, tickets: ticketRows.rows};
}

it('ends in the same state for any upload order, with repeats', async () => {
  const caseArbitrary = scanSpecsArbitrary.chain(scanSpecs =>
    fc.tuple(fc.constant(scanSpecs), createUploadsArbitrary(scanSpecs.length)),
  );

  await fc.assert(
    fc.asyncProperty(caseArbitrary, async ([scanSpecs, uploads]) => {
      const singleBatch = [[...scanSpecs.keys()]];
      const expectedState = await getStateAfterUploads(scanSpecs, singleBatch);

      const state = await getStateAfterUploads(scanSpecs, uploads);

      expect(state.scans).toHaveLength(scanSpecs.length);
      expect(state).toEqual(expectedState);
    }),
    {seed: 20271015, numRuns: 30},
  );
});
