import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { listBulletins } from "@/services/bulletins.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { createTestDevice } from "@test/testDevice";

/** From the chosen statement on, nothing more reaches SQLite, as when the process is killed. */
function addStatementLimit(databases) {
  const limit = { remainingCount: Infinity };
  const guard =
    (runStatement) =>
    async (...args) => {
      limit.remainingCount -= 1;
      if (limit.remainingCount < 0) throw new Error("process terminated");
      return runStatement(...args);
    };
  const { open } = databases;
  databases.open = async (name) => {
    const { execute, run, getAll, close } = await open(name);
    return { execute: guard(execute), run: guard(run), getAll: guard(getAll), close };
  };
  return limit;
}

beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.restoreAllMocks());

test("a write that resolved reaches the server once, whichever statement the process ends at", async () => {
  const device = await createTestDevice();
  const { server } = device;
  const limit = addStatementLimit(device.adapters.databases);
  await device.signIn();
  const requestCounts = new Set();

  for (let statementCount = 0, isInterrupted = true; isInterrupted; statementCount += 1) {
    const { id: targetId } = server.publishBulletin();
    await device.sync();

    limit.remainingCount = statementCount;
    const [write] = await Promise.allSettled([
      device.call(acknowledgeTarget, { targetType: "bulletin", targetId }),
    ]);
    await device.waitForSync();
    isInterrupted = limit.remainingCount < 0;
    await device.terminate();
    limit.remainingCount = Infinity;
    await device.relaunch();

    const isSaved = write.status === "fulfilled";
    const [bulletin] = await device.call(listBulletins);
    const records = server.listAcknowledgements().filter((record) => record.targetId === targetId);
    expect(records).toHaveLength(isSaved ? 1 : 0);
    expect(bulletin.acknowledgement?.syncState).toBe(isSaved ? "synced" : undefined);
    expect(await device.call(listOutboxItems)).toEqual([]);
    requestCounts.add(
      server.listRequests("POST /acks").filter(({ body }) => body.targetId === targetId).length,
    );
  }

  // The process ended before the commit, before the request, and between request and result.
  expect([...requestCounts].sort()).toEqual([0, 1, 2]);
});
