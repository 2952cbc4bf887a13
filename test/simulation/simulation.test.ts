import fc from "fast-check";

import type { SqlConnection } from "../../src/core/storage/SqlConnection";
import { createInMemoryConnection } from "../fakes/createInMemoryConnection";
import { sequenceArbitrary } from "./actions";
import type { Statistics } from "./checker";
import { runSequence } from "./runSequence";

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 1000;

/** Without each of these the runs would pass without proving anything about it. */
const REQUIRED_COVERAGE = [
  ...["committed", "queued", "dismissed", "missed", "fallbackSounded"],
  ...["windowExceeded", "weekCompared", "clockJump", "lockedBoot", "powerOff", "forceStop"],
  ...["death", "latency", "write", "scheduler", "lostDelivery", "duplicateDelivery"],
];

/** The runs share one connection, because sql.js never frees an open database. */
function dropSchema(connection: SqlConnection): Promise<void> {
  const tables = ["Alarm", "Group", "Settings", "PendingRing"];
  const statements = tables.map((table) => `DROP TABLE IF EXISTS "${table}";`);
  return connection.execAsync(`${statements.join("")} PRAGMA user_version = 0`);
}

test(
  "the engine agrees with the model over random commands, days and faults",
  async () => {
    const connection = await createInMemoryConnection();
    // Avoids most calls of the file system that sql.js emulates.
    await connection.execAsync("PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE");
    const statistics: Statistics = new Map();

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (sequence) => {
        await dropSchema(connection);
        await runSequence(sequence, connection, statistics);
      }),
      { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true },
    );

    if (process.env.SIMULATION_RUNS) console.log(Object.fromEntries(statistics));
    expect([...statistics.keys()]).toEqual(expect.arrayContaining(REQUIRED_COVERAGE));
  },
  TIMEOUT_MS,
);
