import {defineJob} from '../jobs/job.js';
import {getSchool} from '../schools/queries.js';
import {getOrder} from './queries.js';
import {getSale} from './sales.js';
import {createTicketEmail} from './ticketEmail.js';

export const ticketEmailJob = defineJob<{orderId: string}>({
  name: 'send-ticket-email',
  async handler({orderId}, dependencies) {
    const {pool, mailer} = dependencies;
    const {order, schoolId} = await getOrder(pool, orderId);
    if (order.buyerEmail === null) {
      return;
    }
    const email = await createTicketEmail(
      await getSale(dependencies, order),
      await getSchool(pool, schoolId),
    );
    await mailer.send({...email, to: order.buyerEmail});
  },
});
