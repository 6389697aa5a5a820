import { DataTypes, type QueryInterface } from "sequelize";
import type { RunnableMigration } from "umzug";

/** Append only: a deployed database records the names that it has run. */
export const MIGRATIONS: RunnableMigration<QueryInterface>[] = [
  {
    name: "001-create-call-counters",
    up: ({ context }) =>
      context.createTable("call_counters", {
        date: { type: DataTypes.DATEONLY, primaryKey: true },
        key: { type: DataTypes.STRING, primaryKey: true },
        call_count: { type: DataTypes.INTEGER, allowNull: false },
      }),
    down: ({ context }) => context.dropTable("call_counters"),
  },
];
