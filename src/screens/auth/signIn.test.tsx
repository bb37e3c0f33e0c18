import {fireEvent, screen} from '@testing-library/react-native';
import {NOW} from '../../../dev/testing/clock';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {
  createSchoolFixture,
  createUserFixture,
} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressControl,
  TestPhone,
} from '../../../dev/testing/TestPhone';

const CODE_LABEL = '6-digit code';

async function openEmailScreen() {
  const phone = new TestPhone();
  phone.serve();
  phone.api.on('GET /schools', {
    body: {schools: [createSchoolFixture()], nextCursor: null},
  });
  phone.api.on('POST /auth/code', {});
  phone.api.on('POST /auth/verify', {
    body: {token: 'session-token', user: createUserFixture()},
  });
  await phone.launch();
  await pressControl(/Riverton State/);
  return phone;
}

async function submitEmail(email = 'fan@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl('Send code');
}

async function openCodeScreen() {
  const phone = await openEmailScreen();
  await submitEmail();
  return phone;
}

async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText(CODE_LABEL), text);
  await advanceTime();
}

function getBodies(phone, route) {
  return phone.api.getRequests(route).map(request => request.body);
}

function createRateLimitResponse(retryAfterSeconds) {
  return createErrorResponse(429, 'rate_limited', {retryAfterSeconds});
}

function createWrongCodeResponse(attemptsRemaining) {
  return createErrorResponse(400, 'invalid_code', {attemptsRemaining});
}

describe('email', () => {
  it('is trimmed and lower-cased before it is sent', async () => {
    const phone = await openEmailScreen();

    await submitEmail(' Pat@Example.com ');

    expect(getBodies(phone, 'POST /auth/code')).toEqual([
      {email: 'pat@example.com'},
    ]);
    expect(screen.getByText('pat@example.com')).toBeOnTheScreen();
  });

  it('is not sent when it is malformed', async () => {
    const phone = await openEmailScreen();

    await submitEmail('fan@example');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter an email like name@example.com.',
    );
    expect(getBodies(phone, 'POST /auth/code')).toEqual([]);
  });

  it('stays in the field when mail cannot be sent', async () => {
    const phone = await openEmailScreen();
    phone.api.on(
      'POST /auth/code',
      createErrorResponse(503, 'mail_unavailable'),
    );

    await submitEmail();

    expect(screen.getByText(/We can’t send email/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'fan@example.com',
    );
  });

  it('warns that sign-in needs a connection', async () => {
    const phone = await openEmailScreen();

    await phone.setConnected(false);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('continues to the earlier code when it is sent again within 30 s', async () => {
    const phone = await openCodeScreen();
    await pressControl('Back');
    phone.api.on('POST /auth/code', createRateLimitResponse(18));

    await submitEmail();

    expect(screen.getByText('Resend code in 0:18')).toBeOnTheScreen();
  });

  it('names the wait after the hourly limit', async () => {
    const phone = await openEmailScreen();
    phone.api.on('POST /auth/code', createRateLimitResponse(1450));

    await submitEmail();

    expect(screen.getByText(/Try again in 25 minutes/)).toBeOnTheScreen();
  });

  it('accepts an earlier code after the hourly limit', async () => {
    const phone = await openEmailScreen();
    phone.api.on('POST /auth/code', createRateLimitResponse(1450));
    await submitEmail();

    await pressControl('I already have a code');
    await enterCode('482915');

    expect(screen.getByRole('tab', {name: 'Tickets'})).toBeSelected();
  });
});

describe('code', () => {
  it.each([
    ['482915', '482915'],
    ['482 915', '482915'],
    ['048291', '048291'],
  ])('entered as %j signs in with %j', async (text, code) => {
    const phone = await openCodeScreen();

    await enterCode(text);

    expect(getBodies(phone, 'POST /auth/verify')).toEqual([
      {email: 'fan@example.com', code, schoolId: 'school-1'},
    ]);
    expect(screen.getByRole('tab', {name: 'Tickets'})).toBeSelected();
  });

  it('field is set up for autofill and does not cut a paste', async () => {
    await openCodeScreen();

    const input = screen.getByLabelText(CODE_LABEL);

    expect(input).toHaveProp('autoComplete', 'one-time-code');
    expect(input).not.toHaveProp('maxLength');
  });

  it('stores the token in the keychain', async () => {
    const phone = await openCodeScreen();

    await enterCode('482915');

    expect(await phone.services.secureStorage.getToken()).toBe('session-token');
  });

  it('leaves the user and the school remembered after an offline relaunch', async () => {
    const phone = await openCodeScreen();
    await enterCode('482915');
    await phone.setConnected(false);

    await phone.launch();
    await pressControl('Profile', 'tab');

    expect(
      screen.getByRole('button', {name: 'School, Riverton State'}),
    ).toBeOnTheScreen();
  });

  it('is not sent with fewer than six digits', async () => {
    const phone = await openCodeScreen();
    await enterCode('48291');

    await pressControl('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
    expect(getBodies(phone, 'POST /auth/verify')).toEqual([]);
  });

  it.each([
    [4, 'That code isn’t right. 4 tries left.'],
    [1, 'That code isn’t right. 1 try left.'],
    [0, 'Too many wrong tries. Ask for a new code.'],
  ])(
    'that is wrong with %d attempts remaining shows %j',
    async (count, message) => {
      const phone = await openCodeScreen();
      phone.api.on('POST /auth/verify', createWrongCodeResponse(count));

      await enterCode('111111');

      expect(screen.getByRole('alert')).toHaveTextContent(message);
    },
  );

  it('that was rejected is cleared instead of sent again', async () => {
    const phone = await openCodeScreen();
    phone.api.on('POST /auth/verify', createWrongCodeResponse(4));
    await enterCode('111111');

    await pressControl('Sign in');

    expect(getBodies(phone, 'POST /auth/verify')).toHaveLength(1);
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  it.each([
    ['code_expired', 'That code has expired. Ask for a new one.'],
    ['code_locked', 'Too many wrong tries. Ask for a new code.'],
  ])('refused with %s asks for a new code', async (errorCode, message) => {
    const phone = await openCodeScreen();
    phone.api.on('POST /auth/verify', createErrorResponse(400, errorCode));
    await advanceTime(30_000);

    await enterCode('482915');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
  });

  it('can be entered again once a locked code is replaced', async () => {
    const phone = await openCodeScreen();
    phone.api.on('POST /auth/verify', createErrorResponse(400, 'code_locked'));
    await enterCode('111111');
    await advanceTime(30_000);

    await pressControl('Send a new code');
    await enterCode('48');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('48');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('can be submitted again after a failed connection', async () => {
    const phone = await openCodeScreen();
    await phone.setConnected(false);
    await enterCode('482915');
    expect(screen.getByText('Couldn’t sign you in')).toBeOnTheScreen();
    await phone.setConnected(true);

    await pressControl('Sign in');

    expect(screen.getByRole('tab', {name: 'Tickets'})).toBeSelected();
  });

  it('reports a keychain that cannot store the session', async () => {
    const phone = await openCodeScreen();
    jest
      .spyOn(phone.services.secureStorage, 'setToken')
      .mockRejectedValue(new Error('keychain is locked'));

    await enterCode('482915');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /couldn’t save your sign-in/,
    );
  });
});

describe('resend', () => {
  it('is not offered before 30 s', async () => {
    await openCodeScreen();

    await advanceTime(29_000);

    expect(screen.getByText('Resend code in 0:01')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Resend code'}),
    ).not.toBeOnTheScreen();
  });

  it('requests a code after 30 s and restarts the countdown', async () => {
    const phone = await openCodeScreen();
    await advanceTime(30_000);

    await pressControl('Resend code');

    expect(getBodies(phone, 'POST /auth/code')).toHaveLength(2);
    expect(screen.getByText('Resend code in 0:30')).toBeOnTheScreen();
  });

  it('counts the time that the app spent in the background', async () => {
    const phone = await openCodeScreen();
    await phone.setAppState('background');

    jest.setSystemTime(NOW + 60_000);
    await phone.setAppState('active');

    expect(screen.getByRole('button', {name: 'Resend code'})).toBeEnabled();
  });

  it('reports a mail failure and stays available', async () => {
    const phone = await openCodeScreen();
    phone.api.on(
      'POST /auth/code',
      createErrorResponse(503, 'mail_unavailable'),
    );
    await advanceTime(30_000);

    await pressControl('Resend code');

    expect(screen.getByText('Couldn’t send your code')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Resend code'})).toBeEnabled();
  });
});
