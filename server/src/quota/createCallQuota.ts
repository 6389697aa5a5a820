import { MAX_DAILY_CALL_COUNT } from "@wakeline/common/protocol/limits";
import { literal, Op } from "sequelize";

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
  /** Counts one call, or rejects when it may not open. */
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

  /** Returns false, and changes nothing, when the counter does not match `callCount`. */
  async function incrementCounter(
    { key, date }: CounterId,
    callCount: number | { [Op.lt]: number },
  ): Promise<boolean> {
    const [rowCount] = await counters.update(
      { callCount: literal("call_count + 1") },
      { where: { key, date, callCount } },
    );
    return rowCount === 1;
  }

  async function checkAvailability(claim: Omit<CallClaim, "callCount">): Promise<number> {
    const ownCounter = { key: claim.counterKey, date: claim.date };
    const trialCaps = listTrialCaps(claim.trialAddressKey);
    const counterIds = [ownCounter, ...trialCaps].map(({ key, date }) => ({ key, date }));
    const rows = await counters.findAll({ where: { [Op.or]: counterIds }, raw: true });
    const getCallCount = ({ key }: CounterId): number =>
      rows.find((row) => row.key === key)?.callCount ?? 0;

    const callCount = getCallCount(ownCounter);
    if (callCount >= MAX_DAILY_CALL_COUNT) {
      const message = `All ${MAX_DAILY_CALL_COUNT} calls of ${claim.date} are used`;
      throw new RefusalError("quotaExceeded", message);
    }
    for (const trialCap of trialCaps) {
      if (getCallCount(trialCap) >= trialCap.cap) throw createTrialCapError();
    }
    return callCount;
  }

  // A transaction would lock the row that all trials share for several round trips, and alarms
  // ring in bursts. Without one, a failure midway can count a call too many, but never too few.
  async function countCall(claim: CallClaim): Promise<void> {
    const ownCounter = { key: claim.counterKey, date: claim.date };
    const trialCaps = listTrialCaps(claim.trialAddressKey);
    const rows = [ownCounter, ...trialCaps].map(({ key, date }) => ({ key, date, callCount: 0 }));
    await counters.bulkCreate(rows, { ignoreDuplicates: true, returning: false });

    // Matching the count at issue refuses a replayed token and a fourth call alike.
    if (!(await incrementCounter(ownCounter, claim.callCount))) {
      throw new RefusalError("sessionConflict", "A call has opened since sessionToken was issued");
    }
    for (const trialCap of trialCaps) {
      if (!(await incrementCounter(trialCap, { [Op.lt]: trialCap.cap })))
        throw createTrialCapError();
    }
  }

  async function pruneCounters(): Promise<void> {
    const oldestDate = toUtcDate(getNowMs() - COUNTER_RETENTION_MS);
    await counters.destroy({ where: { date: { [Op.lt]: oldestDate } } });
  }

  return {
    checkAvailability: (claim) => runQueries(() => checkAvailability(claim)),
    countCall: (claim) => runQueries(() => countCall(claim)),
    pruneCounters: () => runQueries(pruneCounters),
    checkConnection: () => runQueries(() => database.authenticate()),
  };
}
