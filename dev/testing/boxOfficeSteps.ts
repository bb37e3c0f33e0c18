import {fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../src/domain/dates';
import {createSaleFixture, createTicketTypeFixture} from './boxOfficeFixtures';
import {getInstantFromNow} from './clock';
import {createEventFixture, createUserFixture} from './fixtures';
import {advanceTime, launchSignedIn, pressControl} from './TestPhone';

export const TICKET_TYPES_ROUTE = 'GET /events/event-1/ticket-types';

const TICKET_TYPES = [
  createTicketTypeFixture(),
  createTicketTypeFixture({id: 'student', name: 'Student', priceCents: 500}),
  createTicketTypeFixture({id: 'child', name: 'Child', priceCents: 0}),
  createTicketTypeFixture({id: 'reserved', name: 'Reserved', sold: 500}),
  createTicketTypeFixture({id: 'sideline', name: 'Sideline', sold: 499}),
];

export async function openBoxOffice(): Promise<void> {
  await pressControl('Profile', 'tab');
  await pressControl(/Staff mode/);
  await pressControl(/^Box office/);
}

/** Opens the cart of a game, with one ticket in it per name. */
export async function launchIntoCart(typeNames: string[] = []) {
  const phone = await launchSignedIn({
    user: createUserFixture({roles: ['fan', 'boxoffice']}),
    events: [
      createEventFixture(),
      createEventFixture({
        id: 'event-2',
        opponent: 'South Plains',
        startsAt: getInstantFromNow(8 * DAY_MS),
      }),
    ],
  });
  phone.api.on(TICKET_TYPES_ROUTE, {body: {ticketTypes: TICKET_TYPES}});
  phone.api.on('GET /events/event-2/ticket-types', {
    body: {ticketTypes: TICKET_TYPES},
  });
  phone.api.on('POST /orders', {body: createSaleFixture()});
  await openBoxOffice();
  await pressControl(/vs Lakeview Tech/);
  for (const name of typeNames) {
    await pressControl(`Add ${name}`);
  }
  return phone;
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function launchIntoCheckout(typeNames = ['Adult']) {
  const phone = await launchIntoCart(typeNames);
  await pressControl('Check out');
  await fillField('Buyer’s email', 'buyer@example.com');
  return phone;
}

/** Confirms $20.00 in cash, and waits until the next screen takes touches. */
export async function confirmCash(): Promise<void> {
  await fillField('Cash received', '20');
  await pressControl('Confirm $20.00 received');
  await advanceTime(500);
}

export async function chargeCard(): Promise<void> {
  await pressControl('Card', 'radio');
  await fillField('Card number', '4242424242424242');
  await fillField('Expires', '0839');
  await fillField('Security code', '123');
  await pressControl(/^Charge/);
  await advanceTime(500);
}
