import pg from 'pg';
import type { Logger } from 'pino';
import { createClientConfig } from '../database/connection.js';
import { CHANGE_CHANNEL } from '../queries/cursor.js';
import type { SubscriptionRegistry } from './subscriptions.js';

const RECONNECT_DELAY_MS = 500;

/** Holds the process's LISTEN connection and forwards its notifications to the subscriptions. */
export class ChangeListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly subscriptions: SubscriptionRegistry,
    private readonly logger: Logger,
  ) {}

  /** After the first success, a lost connection is reopened until `close` is called. */
  async connect(): Promise<void> {
    const client = new pg.Client(createClientConfig(this.databaseUrl));
    this.client = client;
    client.on('error', (error) => this.logger.warn({ err: error }, 'Listener connection lost'));
    client.on('notification', ({ payload = '' }) => this.subscriptions.notifyFolder(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
    } catch (cause) {
      await client.end();
      throw new Error('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
    }
    client.once('end', () => this.scheduleReconnect());
    // PostgreSQL does not replay the notifications sent while there was no connection.
    this.subscriptions.notifyAllFolders();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      this.connect().then(
        () => this.logger.info('Listener reconnected'),
        (error: unknown) => {
          this.logger.warn({ err: error }, 'Listener reconnection failed');
          this.scheduleReconnect();
        },
      );
    }, RECONNECT_DELAY_MS);
  }
}
