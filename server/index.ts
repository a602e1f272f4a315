import { existsSync } from 'node:fs';
import { buildServer } from './buildServer';
import { parseServerConfig } from './config';

async function startServer(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const config = parseServerConfig(process.env);
  const server = await buildServer(config, process.stdout);

  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => server.close());
  await server.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
