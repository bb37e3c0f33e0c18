import type {JobDefinition} from '../jobs/job.js';
import {createSettlementJob} from '../payments/settlement.js';
import {sendReceiptJob} from './receiptEmail.js';
import {installmentPayable} from './service.js';

export const planJobs: JobDefinition[] = [
  createSettlementJob(installmentPayable),
  sendReceiptJob,
];
