import fc from 'fast-check';
import {createTicketTypeFixture} from '../../dev/testing/boxOfficeFixtures';
import {createCart} from './cart';

const adult = createTicketTypeFixture();
const student = createTicketTypeFixture({
  id: 'student',
  name: 'Student',
  priceCents: 500,
});

it('adds up the tickets and their prices', () => {
  const cart = createCart([adult, student], {adult: 2, student: 1});

  expect(cart).toMatchObject({ticketCount: 3, totalCents: 2500});
});

it('omits a type whose quantity went back to 0', () => {
  const {lines} = createCart([adult, student], {adult: 0, student: 1});

  expect(lines.map(line => line.name)).toEqual(['Student']);
});

it('omits a type that is no longer listed', () => {
  expect(createCart([adult], {student: 1}).ticketCount).toBe(0);
});

it("raises the total by exactly one ticket's price", () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.nat(49), (priceCents, quantity) => {
      const types = [{...adult, priceCents}, student];
      const before = createCart(types, {adult: quantity, student: 1});

      const after = createCart(types, {adult: quantity + 1, student: 1});

      expect(after.totalCents - before.totalCents).toBe(priceCents);
    }),
    {seed: 6},
  );
});
