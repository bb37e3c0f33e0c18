import {authJobs} from '../auth/jobs.js';
import {orderJobs} from '../orders/jobs.js';
import {planJobs} from '../plans/jobs.js';
import type {JobDefinition} from './job.js';

/** Every background job: migration creates its queue, and each server works it. */
export const jobDefinitions: JobDefinition[] = [
  ...authJobs,
  ...planJobs,
  ...orderJobs,
];
