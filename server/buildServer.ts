import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { suggestionRequestSchema } from '@/domain/suggestions';
import type { ServerConfig } from './config';
import { createDailyLimit } from './dailyLimit';
import { HttpError } from './httpError';
import { createModelClient } from './modelClient';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;

/** Fastify's own messages can quote the request body, so they are replaced too. */
function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new HttpError(413, 'body_too_large');
  if (statusCode === 429) return new HttpError(429, 'rate_limit_reached');
  return statusCode < 500
    ? new HttpError(400, 'invalid_request')
    : new HttpError(500, 'internal_error');
}

export async function buildServer(
  config: ServerConfig,
  logStream: { write(line: string): void },
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { stream: logStream },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
  });
  const fetchSuggestions = createModelClient(config);
  const countDailyRequest = createDailyLimit(config.DAILY_REQUEST_LIMIT);

  await server.register(rateLimit, { max: config.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });

  server.setErrorHandler<FastifyError | HttpError>((error, request, reply) => {
    const { statusCode, code } = toHttpError(error);
    request.log.warn({ statusCode, code }, 'request failed');
    return reply.code(statusCode).send({ error: code });
  });

  // A keep-alive connection that was busy when shutdown began would otherwise delay the exit.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('connection', 'close');
  });

  server.get('/health', { config: { rateLimit: false } }, () => ({ status: 'ok' }));

  server.post('/ai/suggest', async (request, reply) => {
    const { data: suggestionRequest } = suggestionRequestSchema.safeParse(request.body);
    if (!suggestionRequest) throw new HttpError(400, 'invalid_request');
    countDailyRequest(new Date());

    const disconnection = new AbortController();
    reply.raw.on('close', () => disconnection.abort());
    return fetchSuggestions(suggestionRequest, disconnection.signal);
  });

  return server;
}
