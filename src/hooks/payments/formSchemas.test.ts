import {EMPTY_CARD_TEXT} from '../../domain/card';
import {cardSchema} from './formSchemas';

const CARD_TEXT = {
  number: '4242 4242 4242 4242',
  expiry: '08 / 29',
  securityCode: '037',
};

function listIssues(cardText: object): string[] {
  const {error} = cardSchema.safeParse(cardText);
  return error.issues.map(({path, message}) => `${path}: ${message}`);
}

it("converts typed text to the API's card", () => {
  expect(cardSchema.parse(CARD_TEXT)).toEqual({
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2029,
    securityCode: '037',
  });
});

it('reports every empty field at once', () => {
  expect(listIssues(EMPTY_CARD_TEXT)).toHaveLength(3);
});

it.each([
  [{number: '4242 4242 4242 4241'}, 'number: That card number isn’t right.'],
  [{expiry: '09 / 27'}, 'expiry: Expired or mistyped.'],
  [{expiry: '13 / 29'}, 'expiry: Enter MM / YY.'],
  [{number: '3782 822463 10005'}, 'securityCode: Enter 4 digits.'],
])('reports %j as "%s"', (overrides, expected) => {
  expect(listIssues({...CARD_TEXT, ...overrides})).toEqual([expected]);
});
