import type {JobDefinition} from '../jobs/job.js';
import {createSettlementJob} from '../payments/settlement.js';
import {orderPayable} from './fulfillment.js';
import {ticketEmailJob} from './ticketEmailJob.js';

export const orderJobs: JobDefinition[] = [
  createSettlementJob(orderPayable),
  ticketEmailJob,
];
