export const FAN_EMAIL = 'fan@example.com';

export const TEST_LOGINS = [
  {email: FAN_EMAIL, description: 'Tickets and payment plans'},
  {email: 'gate@example.com', description: 'Gate staff'},
  {email: 'boxoffice@example.com', description: 'Box-office staff'},
  {email: 'staff@example.com', description: 'Both staff roles'},
  {email: 'other-staff@example.com', description: 'Staff at Birch Creek'},
];

export const TEST_CARDS = {
  approved: {number: '4242424242424242', description: 'Succeeds'},
  declined: {number: '4000000000000002', description: 'Declined'},
  insufficientFunds: {
    number: '4000000000009995',
    description: 'Insufficient funds',
  },
  slow: {number: '4000000000000259', description: 'Succeeds after 10 s'},
};
