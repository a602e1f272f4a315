import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createHttpSuggestionClient } from '@/adapters/httpSuggestionClient';
import { requestSuggestions } from '@/services/requestSuggestions';
import { buildServer } from './buildServer';
import { parseServerConfig } from './config';
import { createDailyLimit } from './dailyLimit';

const REQUEST = {
  species: 'dog',
  breed: 'Beagle',
  ageYears: 4,
  weightKg: 12.4,
  symptoms: 'Vomita desde ayer',
};
const SUGGESTIONS = { differentials: ['Gastritis'], tests: ['Ecografía'] };
const CONTENT = JSON.stringify(SUGGESTIONS);
const MODEL_SETTINGS = { MODEL_API_KEY: 'secret-key', MODEL_NAME: 'test-model' };

const cleanups = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

function replyWithMessage(message, finishReason = 'stop') {
  return (response) =>
    response
      .setHeader('content-type', 'application/json')
      .end(JSON.stringify({ choices: [{ message, finish_reason: finishReason }] }));
}

function replyWithStatus(status) {
  return (response) => response.writeHead(status).end(`secret-key rejected: ${REQUEST.symptoms}`);
}

const neverReply = () => undefined;

/** The real client, the real server, and a chat stub on loopback. */
async function startStack(reply = replyWithMessage({ content: CONTENT }), environment = {}) {
  const chatRequests = [];
  const chatStub = createServer(async (request, response) => {
    chatRequests.push(await json(request));
    reply(response);
  }).listen(0, '127.0.0.1');
  await once(chatStub, 'listening');

  const logLines = [];
  const config = parseServerConfig({
    ...MODEL_SETTINGS,
    MODEL_BASE_URL: `http://127.0.0.1:${chatStub.address().port}/v1`,
    ...environment,
  });
  const server = await buildServer(config, { write: (line) => logLines.push(line) });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  cleanups.push(
    () => chatStub.close().closeAllConnections(),
    () => server.server.closeAllConnections(),
    () => server.close(),
  );

  const client = createHttpSuggestionClient(url);
  const postBody = (body, headers = {}) =>
    fetch(`${url}/ai/suggest`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  return { url, client, postBody, chatStub, chatRequests, logLines };
}

it.each([
  ['plain JSON', CONTENT],
  ['JSON in a code fence', `\`\`\`json\n${CONTENT}\n\`\`\``],
])('returns the suggestions of %s', async (_description, content) => {
  const { client } = await startStack(replyWithMessage({ content }));

  expect(await client.fetchSuggestions(REQUEST)).toEqual(SUGGESTIONS);
});

it.each([
  ['a refusal', replyWithMessage({ content: CONTENT, refusal: 'No' })],
  ['null content', replyWithMessage({ content: null })],
  ['truncated JSON', replyWithMessage({ content: CONTENT.slice(0, 25) }, 'length')],
  ['another shape', replyWithMessage({ content: '{"differentials":"Gastritis"}' })],
  ['status 429', replyWithStatus(429)],
  ['status 500', replyWithStatus(500)],
])('answers 502 to %s', async (_description, reply) => {
  const { client } = await startStack(reply);

  await expect(client.fetchSuggestions(REQUEST)).rejects.toThrow('status 502');
});

it.each([
  ['headers', neverReply],
  ['body', (response) => response.setHeader('content-type', 'application/json').write('{')],
])('answers 504 when the model hangs on its %s', async (_part, reply) => {
  const { client } = await startStack(reply, { MODEL_TIMEOUT_MS: '300' });

  await expect(client.fetchSuggestions(REQUEST)).rejects.toThrow('status 504');
});

it('bounds the count and the length of the items', async () => {
  const differentials = Array.from({ length: 30 }, (_, index) => `${index}`.padEnd(500, 'x'));
  const { client } = await startStack(
    replyWithMessage({ content: JSON.stringify({ differentials, tests: [] }) }),
  );

  const suggestions = await client.fetchSuggestions(REQUEST);

  expect(suggestions.differentials.map((item) => item.length)).toEqual(Array(8).fill(80));
});

it('sends the model five fields, without the name or the phone of the owner', async () => {
  const { client, chatRequests } = await startStack();
  const symptoms = 'El perro de Lucía Herrera, tel. 612 34 56 78, vomita';

  await requestSuggestions(
    { suggestionClient: client, networkMonitor: { isOnline: async () => true } },
    { ...REQUEST, symptoms },
    'Lucía Herrera',
    new AbortController(),
  );

  expect(JSON.parse(chatRequests[0].messages[1].content)).toEqual({
    ...REQUEST,
    symptoms: 'El perro de , tel. , vomita',
  });
});

it.each([
  [400, 'an extra field', { ownerName: 'Ana' }],
  [400, 'empty symptoms', { symptoms: ' ' }],
  [413, 'a body over 16 KB', { symptoms: 'a'.repeat(17_000) }],
])('answers %i to %s', async (status, _description, fields) => {
  const { postBody } = await startStack();

  expect((await postBody({ ...REQUEST, ...fields })).status).toBe(status);
});

it.each([
  ['ignores a forwarded address by default', { RATE_LIMIT_PER_MINUTE: '1' }, 429],
  [
    'counts per forwarded address behind a trusted proxy',
    { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' },
    200,
  ],
  [
    'applies the daily total to all addresses',
    { DAILY_REQUEST_LIMIT: '1', TRUSTED_PROXIES: '127.0.0.1' },
    429,
  ],
])('%s', async (_description, environment, expectedStatus) => {
  const { postBody } = await startStack(undefined, environment);
  await postBody(REQUEST, { 'x-forwarded-for': '127.0.0.2' });

  expect((await postBody(REQUEST, { 'x-forwarded-for': '127.0.0.3' })).status).toBe(expectedStatus);
});

it('resets the daily total on the next UTC day', () => {
  const countRequest = createDailyLimit(1);
  countRequest(new Date('2027-01-12T23:59Z'));

  expect(() => countRequest(new Date('2027-01-13T00:00Z'))).not.toThrow();
});

it('keeps the key, the symptoms and the error text out of the log and the reply', async () => {
  const { postBody, logLines } = await startStack(replyWithStatus(401));

  const replyText = await (await postBody(REQUEST)).text();

  expect(replyText + logLines.join()).not.toMatch(/secret-key|rejected|Vomita/);
});

it('cancels the model call when the client disconnects', async () => {
  const controller = new AbortController();
  const { client, chatStub } = await startStack(() => controller.abort(), {
    MODEL_TIMEOUT_MS: '600000',
  });
  const modelCallClosed = once(chatStub, 'request').then(([, response]) => once(response, 'close'));

  await Promise.allSettled([client.fetchSuggestions(REQUEST, controller.signal)]);

  await expect(modelCallClosed).resolves.toHaveLength(0);
});

it('reports its health', async () => {
  const { url } = await startStack();

  expect((await fetch(`${url}/health`)).status).toBe(200);
});

describe('the process', () => {
  function spawnServer(environment) {
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/index.ts'], {
      env: { ...process.env, ...MODEL_SETTINGS, HOST: '127.0.0.1', PORT: '0', ...environment },
    });
    cleanups.push(() => child.kill('SIGKILL'));
    return child;
  }

  it('stops at start and names a missing setting', async () => {
    const child = spawnServer({ MODEL_BASE_URL: '' });

    const [[output], [exitCode]] = await Promise.all([
      once(child.stderr, 'data'),
      once(child, 'exit'),
    ]);

    expect([String(output), exitCode]).toEqual(['MODEL_BASE_URL is not set\n', 1]);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const child = spawnServer({ MODEL_BASE_URL: 'http://127.0.0.1/v1' });
    await once(child.stdout, 'data');

    child.kill('SIGTERM');

    expect((await once(child, 'exit'))[0]).toBe(0);
  });
});
