import {accountRoutes} from './account/routes.js';
import {authRoutes} from './auth/routes.js';
import {eventRoutes} from './events/routes.js';
import {healthRoutes} from './health/routes.js';
import type {Route} from './http/route.js';
import {orderRoutes} from './orders/routes.js';
import {planRoutes} from './plans/routes.js';
import {scanRoutes} from './scans/routes.js';
import {schoolRoutes} from './schools/routes.js';
import {ticketRoutes} from './tickets/routes.js';
import {walletRoutes} from './wallet/routes.js';

/** Every route of the API: mounted by the app, described by `openapi.json`. */
export const routes: Route[] = [
  ...healthRoutes,
  ...schoolRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...ticketRoutes,
  ...eventRoutes,
  ...walletRoutes,
  ...scanRoutes,
  ...planRoutes,
  ...orderRoutes,
];
