import {fireEvent, screen} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {createSchoolFixture} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressControl,
  reportLayout,
  TestPhone,
} from '../../../dev/testing/TestPhone';

const riverton = createSchoolFixture();
const marlow = createSchoolFixture({
  id: 'school-2',
  name: 'Marlow College',
  city: 'Marlow',
  state: 'OK',
  active: false,
});

function createPage(schools, nextCursor = null) {
  return {body: {schools, nextCursor}};
}

function createPhone() {
  const phone = new TestPhone();
  phone.api.on('GET /schools', createPage([marlow, riverton]));
  return phone;
}

async function openDirectory() {
  const phone = createPhone();
  await phone.launch();
  return phone;
}

function getQueries(phone) {
  return phone.api.getRequests('GET /schools').map(request => request.query);
}

async function typeQuery(text, durationMs = 1000) {
  fireEvent.changeText(screen.getByLabelText('Search schools'), text);
  await advanceTime(durationMs);
  await advanceTime();
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('school-list'), 'endReached');
  await advanceTime(1000);
}

describe('list', () => {
  it('shows each school with its city, state and badge', async () => {
    await openDirectory();

    expect(
      screen.getByRole('button', {name: 'Marlow College, Marlow, OK, Not yet'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {
        name: 'Riverton State, Riverton, KS, On the service',
      }),
    ).toBeOnTheScreen();
  });

  it('opens sign-in for an active school', async () => {
    await openDirectory();

    await pressControl(/Riverton State/);

    expect(
      screen.getByRole('heading', {name: 'Sign in to Riverton State'}),
    ).toBeOnTheScreen();
  });

  it('shows a notice for a school that is not on the service', async () => {
    await openDirectory();

    await pressControl(/Marlow College/);

    expect(
      screen.getByText(/Marlow College doesn’t offer tickets here yet/),
    ).toBeOnTheScreen();
  });

  it('shows a skeleton until the first page arrives', async () => {
    const phone = createPhone();
    phone.services.network.setHanging(true);

    await phone.launch();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const phone = createPhone();
    phone.api.overrideAll(createErrorResponse(503, 'service_unavailable'));
    await phone.launch();
    await advanceTime(1000);
    phone.api.overrideAll(undefined);

    await pressControl('Retry');

    expect(await screen.findByText('Riverton State')).toBeOnTheScreen();
  });

  it('gives the results the introduction’s space above a keyboard', async () => {
    await openDirectory();

    reportLayout('directory', {width: 390, height: 460});

    expect(screen.queryByText('Find your school')).not.toBeOnTheScreen();
  });
});

describe('paging', () => {
  async function openFirstPage() {
    const phone = new TestPhone();
    phone.api.on('GET /schools', ({query}) =>
      query.cursor === 'page-2'
        ? createPage([riverton])
        : createPage([marlow], 'page-2'),
    );
    await phone.launch();
    return phone;
  }

  it('appends the next page at the end of the list', async () => {
    await openFirstPage();

    await scrollToEnd();

    expect(screen.getByText('Marlow College')).toBeOnTheScreen();
    expect(screen.getByText('Riverton State')).toBeOnTheScreen();
  });

  it('keeps the loaded rows and offers Retry when the next page fails', async () => {
    const phone = await openFirstPage();
    phone.api.overrideAll(createErrorResponse(503, 'service_unavailable'));

    await scrollToEnd();

    expect(screen.getByText('Marlow College')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('sends one request for quickly typed text', async () => {
    const phone = await openDirectory();

    await typeQuery('r', 50);
    await typeQuery('riv', 50);
    await typeQuery('riverton ');

    expect(getQueries(phone)).toEqual([{}, {query: 'riverton'}]);
  });

  it('says that no schools match', async () => {
    const phone = await openDirectory();
    phone.api.on('GET /schools', createPage([]));

    await typeQuery('zzyzx');

    expect(await screen.findByText('No schools match')).toBeOnTheScreen();
  });

  it('keeps the previous results while the next ones load', async () => {
    const phone = await openDirectory();
    phone.services.network.setHanging(true);

    await typeQuery('riv');

    expect(screen.getByText('Riverton State')).toBeOnTheScreen();
  });

  it('lists every school again when it is cleared', async () => {
    const phone = await openDirectory();
    phone.api.on('GET /schools', createPage([]));
    await typeQuery('zzyzx');

    await pressControl('Clear search');

    expect(await screen.findByText('Marlow College')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('is not asked for at launch', async () => {
    const phone = await openDirectory();

    expect(phone.services.location.permission.state.promptCount).toBe(0);
    expect(screen.getByText('Schools A to Z')).toBeOnTheScreen();
  });

  it('is sent as coarse coordinates after Near me', async () => {
    const phone = await openDirectory();
    phone.services.location.setCoordinates({lat: 37.074912, lng: -94.706789});

    await pressControl('Near me');
    await screen.findByText('Nearest first');

    expect(getQueries(phone).at(-1)).toEqual({lat: 37.07, lng: -94.71});
  });

  it('puts nearby schools first without a prompt when it is already allowed', async () => {
    const phone = createPhone();
    phone.services.location.permission.setStatus('granted');

    await phone.launch();

    expect(await screen.findByText('Nearest first')).toBeOnTheScreen();
    expect(phone.services.location.permission.state.promptCount).toBe(0);
  });

  it('does not delay the list while no position arrives', async () => {
    const phone = createPhone();
    phone.services.location.permission.setStatus('granted');
    jest
      .spyOn(phone.services.location, 'getCoordinates')
      .mockReturnValue(new Promise(() => {}));

    await phone.launch();

    expect(screen.getByText('Riverton State')).toBeOnTheScreen();
  });

  it('leads to Settings when it is denied', async () => {
    const phone = await openDirectory();
    phone.services.location.permission.setPromptAnswer('denied');
    await pressControl('Near me');

    await pressControl('Open Settings');

    expect(phone.services.systemSettings.state.openCount).toBe(1);
  });

  it('applies on return from Settings', async () => {
    const phone = await openDirectory();
    phone.services.location.permission.setPromptAnswer('denied');
    await pressControl('Near me');
    await phone.setAppState('background');

    phone.services.location.permission.setStatus('granted');
    await phone.setAppState('active');

    expect(await screen.findByText('Nearest first')).toBeOnTheScreen();
  });

  it('explains a missing position', async () => {
    const phone = await openDirectory();
    phone.services.location.setCoordinates(null);

    await pressControl('Near me');

    expect(
      await screen.findByText('Couldn’t find where you are'),
    ).toBeOnTheScreen();
  });

  it('is dropped by A to Z', async () => {
    await openDirectory();
    await pressControl('Near me');

    await pressControl('A to Z');

    expect(screen.getByText('Schools A to Z')).toBeOnTheScreen();
  });
});
