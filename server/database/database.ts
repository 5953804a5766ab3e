import type { FastifyBaseLogger } from 'fastify';
import { Pool, type QueryResult, type QueryResultRow } from 'pg';

import { describeError } from '../describeError';
import { HttpError } from '../http/httpError';

// Together these stay under the app's 10 s request timeout, so that it receives the 503.
const CONNECTION_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 5000;
/** For a database that no longer answers. One that does cancels the statement first. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;

/** A connection pool. It replaces failed connections, so the server recovers from an outage. */
export class Database {
  private readonly pool: Pool;
  private readonly logger: FastifyBaseLogger;

  constructor(databaseUrl: string, logger: FastifyBaseLogger) {
    this.logger = logger;
    this.pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    // Without a listener, the loss of an idle connection would end the process.
    this.pool.on('error', (error) => this.logFailure(error));
  }

  /** Statements are constant and `values` are validated, so any failure is reported as a 503. */
  async query<Row extends QueryResultRow>(
    statement: string,
    values: unknown[],
  ): Promise<QueryResult<Row>> {
    try {
      return await this.pool.query<Row>(statement, values);
    } catch (error) {
      this.logFailure(error);
      throw new HttpError(503, 'The database is unavailable');
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private logFailure(error: unknown): void {
    this.logger.error(`Database error: ${describeError(error)}`);
  }
}
