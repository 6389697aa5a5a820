import { DataTypes, type Model, type ModelStatic, type Sequelize } from "sequelize";

interface CallCounterAttributes {
  date: string;
  key: string;
  callCount: number;
}

type CallCounter = Model<CallCounterAttributes> & CallCounterAttributes;

export function defineCallCounter(sequelize: Sequelize): ModelStatic<CallCounter> {
  return sequelize.define<CallCounter>(
    "CallCounter",
    {
      date: { type: DataTypes.DATEONLY, primaryKey: true },
      key: { type: DataTypes.STRING, primaryKey: true },
      callCount: { type: DataTypes.INTEGER, allowNull: false },
    },
    { tableName: "call_counters", underscored: true, timestamps: false },
  );
}
