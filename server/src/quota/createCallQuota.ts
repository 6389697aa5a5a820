import { MAX_DAILY_CALL_COUNT } from "@wakeline/common/protocol/limits";
import { literal, Op, type Transaction } from "sequelize";

import { defineCallCounter } from "../database/defineCallCounter";
import { RefusalError } from "../errors/RefusalError";
import type { ServerDependencies } from "../ServerDependencies";
import type { SessionClaims } from "../tokens/createTokenService";
import { DAY_MS, toUtcDate } from "./dates";

const COUNTER_RETENTION_MS = 3 * DAY_MS;
const ALL_TRIALS_KEY = "all-trials";

type CallClaim = Omit<SessionClaims, "context">;

interface CounterId {
  key: string;
  date: string;
}

/** Each method rejects with `serviceUnavailable` when the database fails. */
export interface CallQuota {
  /** Returns the number of calls used, or rejects when no further call is allowed. */
  checkAvailability(claim: Omit<CallClaim, "callCount">): Promise<number>;
  /** Counts one call, or rejects and counts nothing. */
  countCall(claim: CallClaim): Promise<void>;
  pruneCounters(): Promise<void>;
  checkConnection(): Promise<void>;
}

async function runQueries<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    if (cause instanceof RefusalError) throw cause;
    throw new RefusalError("serviceUnavailable", "The database is unavailable", { cause });
  }
}

function createTrialCapError(): RefusalError {
  return new RefusalError("trialCapReached", "The daily cap on trial calls is reached");
}

export function createCallQuota({ database, config, getNowMs }: ServerDependencies): CallQuota {
  const counters = defineCallCounter(database);

  // The caps use the server's date, because a client can choose among the current dates.
  function listTrialCaps(trialAddressKey: string | null): (CounterId & { cap: number })[] {
    if (trialAddressKey === null) return [];
    const date = toUtcDate(getNowMs());
    return [
      { key: trialAddressKey, date, cap: config.dailyTrialCallCapPerAddress },
      { key: ALL_TRIALS_KEY, date, cap: config.dailyTrialCallCap },
    ];
  }

  async function getCallCount({ key, date }: CounterId): Promise<number> {
    const counter = await counters.findOne({ where: { key, date } });
    return counter?.callCount ?? 0;
  }

  /** Returns false, and changes no count, when the counter does not match `callCount`. */
  async function incrementCounter(
    { key, date }: CounterId,
    callCount: number | { [Op.lt]: number },
    transaction: Transaction,
  ): Promise<boolean> {
    await counters.bulkCreate([{ key, date, callCount: 0 }], {
      ignoreDuplicates: true,
      transaction,
    });
    const [rowCount] = await counters.update(
      { callCount: literal("call_count + 1") },
      { where: { key, date, callCount }, transaction },
    );
    return rowCount === 1;
  }

  async function checkAvailability(claim: Omit<CallClaim, "callCount">): Promise<number> {
    const callCount = await getCallCount({ key: claim.counterKey, date: claim.date });
    if (callCount >= MAX_DAILY_CALL_COUNT) {
      const message = `All ${MAX_DAILY_CALL_COUNT} calls of ${claim.date} are used`;
      throw new RefusalError("quotaExceeded", message);
    }
    for (const trialCap of listTrialCaps(claim.trialAddressKey)) {
      if ((await getCallCount(trialCap)) >= trialCap.cap) throw createTrialCapError();
    }
    return callCount;
  }

  async function countCall(claim: CallClaim, transaction: Transaction): Promise<void> {
    const counterId = { key: claim.counterKey, date: claim.date };
    // Matching the count at issue refuses a replayed token and a fourth call alike.
    if (!(await incrementCounter(counterId, claim.callCount, transaction))) {
      throw new RefusalError("sessionConflict", "A call has opened since sessionToken was issued");
    }
    for (const trialCap of listTrialCaps(claim.trialAddressKey)) {
      const isCounted = await incrementCounter(trialCap, { [Op.lt]: trialCap.cap }, transaction);
      if (!isCounted) throw createTrialCapError();
    }
  }

  async function pruneCounters(): Promise<void> {
    const oldestDate = toUtcDate(getNowMs() - COUNTER_RETENTION_MS);
    await counters.destroy({ where: { date: { [Op.lt]: oldestDate } } });
  }

  return {
    checkAvailability: (claim) => runQueries(() => checkAvailability(claim)),
    countCall: (claim) =>
      runQueries(() => database.transaction((transaction) => countCall(claim, transaction))),
    pruneCounters: () => runQueries(pruneCounters),
    checkConnection: () => runQueries(() => database.authenticate()),
  };
}
