import { apiClient, setCredentials } from '../../src/api/client';
import { MAX_CACHED_RESPONSE_COUNT } from '../../src/api/response-cache';

/** Replaces the network with a server that, like the API, derives the ETag from the body. */
function startServer() {
  const server = { body: { name: 'Padel' }, statuses: [] };
  apiClient.defaults.adapter = async (config) => {
    const data = JSON.stringify(server.body);
    const etag = `W/"${server.body.name}"`;
    const status = config.headers['If-None-Match'] === etag ? 304 : 200;
    server.statuses.push(status);
    expect(config.validateStatus(status)).toBe(true);
    return { status, data: status === 304 ? '' : data, headers: { etag }, config };
  };
  return server;
}

beforeEach(() => setCredentials({ token: 'first' }));

test('a refetch of an unchanged body is a 304 that resolves with the body', async () => {
  const server = startServer();
  await apiClient.get('/groups');

  const body = await apiClient.get('/groups');

  expect(server.statuses).toEqual([200, 304]);
  expect(body).toEqual({ name: 'Padel' });
});

test('a changed body replaces the cached one', async () => {
  const server = startServer();
  await apiClient.get('/groups');
  server.body = { name: 'Squash' };
  await apiClient.get('/groups');

  const body = await apiClient.get('/groups');

  expect(server.statuses).toEqual([200, 200, 304]);
  expect(body).toEqual({ name: 'Squash' });
});

test('requests with different params are cached separately', async () => {
  const server = startServer();

  await apiClient.get('/agenda');
  await apiClient.get('/agenda', { params: { cursor: 'next' } });

  expect(server.statuses).toEqual([200, 200]);
});

test('a write is never conditional', async () => {
  const server = startServer();

  await apiClient.get('/me');
  await apiClient.put('/me', {});

  expect(server.statuses).toEqual([200, 200]);
});

test('sign-out discards the cached responses', async () => {
  const server = startServer();
  await apiClient.get('/groups');

  setCredentials(null);
  await apiClient.get('/groups');

  expect(server.statuses).toEqual([200, 200]);
});

test('a response that arrives after sign-out is not cached', async () => {
  const server = startServer();
  const respond = apiClient.defaults.adapter;
  function signOutAndRespond(config) {
    setCredentials(null);
    return respond(config);
  }
  await apiClient.get('/groups', { adapter: signOutAndRespond });

  await apiClient.get('/groups');

  expect(server.statuses).toEqual([200, 200]);
});

test('the least recently used response is evicted', async () => {
  const server = startServer();
  for (let index = 0; index <= MAX_CACHED_RESPONSE_COUNT; index += 1) {
    await apiClient.get(`/groups/${index}`);
  }

  await apiClient.get('/groups/1');
  await apiClient.get('/groups/0');

  expect(server.statuses.slice(-2)).toEqual([304, 200]);
});
