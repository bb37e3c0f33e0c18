import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createErrorResponse, FakeApi} from '../../dev/testing/FakeApi';
import {
  createSchoolFixture,
  createUserFixture,
} from '../../dev/testing/fixtures';
import {syncSnapshot} from '../services/snapshotSync';
import {createSessionStore} from './sessionStore';

const school = createSchoolFixture();
const firstAccount = {user: createUserFixture({id: 'first-fan'}), school};
const secondAccount = {user: createUserFixture({id: 'second-fan'}), school};

async function createSignedInStore() {
  const api = new FakeApi();
  const services = createFakeServices({apiUrl: '', httpAdapter: api.adapter});
  const store = createSessionStore(services);
  await store.getState().signIn('first-token', firstAccount);
  const {scope} = store.getState().session;
  return {api, services, store, scope, ...store.getState()};
}

async function readStoredText(services) {
  return JSON.stringify(await services.keyValueStorage.getAllEntries());
}

it('keeps the token out of key-value storage', async () => {
  const {services} = await createSignedInStore();

  expect(await readStoredText(services)).not.toContain('first-token');
});

it('sends the token as a bearer header', async () => {
  const {api, scope} = await createSignedInStore();
  api.on('GET /me', {});

  await scope.api.get('/me');

  const [request] = api.getRequests('GET /me');
  expect(request.headers.Authorization).toBe('Bearer first-token');
});

it('stays signed out when the keychain refuses the token', async () => {
  const {services, store, signIn, signOut} = await createSignedInStore();
  await signOut();
  services.secureStorage.setFailing(true);

  await expect(signIn('second-token', secondAccount)).rejects.toThrow();

  expect(store.getState().session).toBeNull();
});

it('wipes storage and the keychain at sign-out while requests hang', async () => {
  const {services, signOut} = await createSignedInStore();
  services.network.setHanging(true);

  await signOut();

  expect(await readStoredText(services)).not.toContain('first-fan');
  expect(services.secureStorage.state.token).toBeNull();
});

it('revokes the token on the server at sign-out', async () => {
  const {api, signOut} = await createSignedInStore();

  await signOut();
  await jest.advanceTimersByTimeAsync(0);

  const [request] = api.getRequests('DELETE /auth/session');
  expect(request.headers.Authorization).toBe('Bearer first-token');
});

describe('after another fan signs in', () => {
  it('stores nothing from a sync that was in flight at sign-out', async () => {
    const {services, scope, signIn, signOut} = await createSignedInStore();
    let resolveResponse;
    const response = new Promise(resolve => (resolveResponse = resolve));
    const sync = syncSnapshot(
      {name: 'tickets', fetchData: () => response},
      scope,
    );
    await signOut();
    await signIn('second-token', secondAccount);

    resolveResponse({data: 'first-fan ticket', etag: null});
    await sync;

    expect(await readStoredText(services)).not.toContain('first-fan');
  });

  it('has no cached query of the first fan', async () => {
    const {store, scope, signIn, signOut} = await createSignedInStore();
    await signOut();
    await signIn('second-token', secondAccount);

    scope.queryClient.setQueryData(['tickets'], 'first-fan ticket');

    const {queryClient} = store.getState().session.scope;
    expect(queryClient.getQueryData(['tickets'])).toBeUndefined();
  });

  it('ignores a late 401 for the first token', async () => {
    const {api, store, scope, signIn, signOut} = await createSignedInStore();
    await signOut();
    await signIn('second-token', secondAccount);
    api.overrideAll(createErrorResponse(401, 'unauthorized'));

    await expect(scope.api.get('/me')).rejects.toThrow();

    expect(store.getState().session.user.id).toBe('second-fan');
  });

  it('ignores a late account update for the first fan', async () => {
    const {store, scope, signIn, signOut, updateAccount} =
      await createSignedInStore();
    await signOut();
    await signIn('second-token', secondAccount);

    await updateAccount(scope, firstAccount);

    expect(store.getState().session.user.id).toBe('second-fan');
  });
});
