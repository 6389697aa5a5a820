import { randomUUID } from "node:crypto";

import { Sequelize } from "sequelize";

export const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432/postgres";

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runStatement(statement: string): Promise<void> {
  const sequelize = new Sequelize(ADMIN_DATABASE_URL, {
    logging: false,
    dialectOptions: { connectionTimeoutMillis: 10_000 },
  });
  try {
    await sequelize.query(statement);
  } finally {
    await sequelize.close();
  }
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `wakeline_test_${randomUUID().replaceAll("-", "")}`;
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;

  try {
    await runStatement(`CREATE DATABASE ${name}`);
  } catch (cause) {
    throw new Error(
      `Could not create a database on ${url.host} (${String(cause)}). Start PostgreSQL, or set DATABASE_URL to a server on which the user may create databases.`,
      { cause },
    );
  }
  return {
    url: url.href,
    drop: () => runStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
