import type { Logger } from "pino";
import { Sequelize } from "sequelize";
import { SequelizeStorage, Umzug } from "umzug";

import { MIGRATIONS } from "./migrations";

/** Short enough that the app gets a 503 before its own 5 s timeout. */
const REQUEST_TIMEOUT_MS = 2_000;
const MAX_CONNECTION_COUNT = 10;
const MIGRATION_LOCK_ID = 1;

/** Uses connections of its own, because a migration may take longer than a request. */
async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const sequelize = new Sequelize(databaseUrl, { logging: false });
  const umzug = new Umzug({
    migrations: MIGRATIONS,
    context: sequelize.getQueryInterface(),
    storage: new SequelizeStorage({ sequelize }),
    logger,
  });
  try {
    // The lock lasts as long as the transaction, so instances that start together take turns.
    await sequelize.transaction(async (transaction) => {
      await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`, { transaction });
      await umzug.up();
    });
  } finally {
    await sequelize.close();
  }
}

/** Runs the pending migrations and returns the connection pool. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Sequelize> {
  try {
    await runMigrations(databaseUrl, logger);
  } catch (cause) {
    throw new Error("Could not connect to or migrate the database at DATABASE_URL", { cause });
  }
  return new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: MAX_CONNECTION_COUNT, acquire: REQUEST_TIMEOUT_MS },
    dialectOptions: {
      connectionTimeoutMillis: REQUEST_TIMEOUT_MS,
      query_timeout: REQUEST_TIMEOUT_MS,
    },
  });
}
