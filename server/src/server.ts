import { once } from 'node:events';
import { createServer } from 'node:http';
import gracefulShutdown from 'http-graceful-shutdown';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { createAppContext } from './context.js';
import { scheduleFolderErasure } from './services/retention.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Above the 60 s idle timeout of common proxies, so that they never reuse a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Serves until SIGINT or SIGTERM. */
export async function startServer(config: Config): Promise<void> {
  const context = await createAppContext(config);
  const { database, logger, subscriptions } = context;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  const erasureTimer = scheduleFolderErasure(database, logger);

  gracefulShutdown(server, {
    timeout: SHUTDOWN_TIMEOUT_MS,
    preShutdown: () => {
      logger.info('Server shutting down');
      clearInterval(erasureTimer);
      subscriptions.close();
    },
    onShutdown: context.closeConnections,
  });

  server.listen(config.PORT, config.HOST);
  await once(server, 'listening');
  logger.info({ port: config.PORT }, 'Server listening');
}
