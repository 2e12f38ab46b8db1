import { listBulletins } from "@/services/bulletins.service";
import { discardOutboxItem, retryOutboxItem } from "@/services/sync/outboxItems.service";
import { MAX_RETRY_DELAY_MS } from "@/services/sync/retryPolicy";
import { selectAccount } from "@/store/account.store";

import { createDeviceWithBulletins, POST_ACK } from "./support/acknowledgements";

let device, server, bulletins, acknowledge, listOutbox, listRecordedIds;

beforeEach(async () => {
  ({ device, server, bulletins, acknowledge, listOutbox, listRecordedIds } =
    await createDeviceWithBulletins());
});

const flush = () => device.getContext().requestFlush();
const listIds = (records) => records.map(({ id }) => id);
const getAccount = () => selectAccount(device.store.getState());
const getRetryDelayMs = (item) => new Date(item.nextAttemptAt) - device.clock.now();

describe("offline", () => {
  beforeEach(async () => {
    await device.setOnline(false);
    await acknowledge(...bulletins);
  });

  test("flushes send nothing and count no attempt", async () => {
    for (let hour = 0; hour < 12; hour += 1) {
      device.clock.advance(MAX_RETRY_DELAY_MS);
      await device.sync();
    }

    expect(server.listRequests(POST_ACK)).toEqual([]);
    expect((await listOutbox()).map((item) => item.attemptCount)).toEqual([0, 0, 0]);
  });

  test("a reconnect sends every item in order", async () => {
    await device.setOnline(true);

    expect(listRecordedIds()).toEqual(listIds(bulletins));
    expect(await listOutbox()).toEqual([]);
  });

  test("simultaneous reconnect, foreground and refresh send each item once", async () => {
    device.adapters.network.setOnline(true);
    device.adapters.appState.enterForeground();
    await device.sync();

    expect(server.listRequests(POST_ACK)).toHaveLength(3);
  });

  test("the connection failure of a request that loses the network counts no attempt", async () => {
    const hold = server.holdResponse(POST_ACK, { dropsConnection: true });
    device.adapters.network.setOnline(true);
    await hold.received;

    device.adapters.network.setOnline(false);
    hold.release();
    await device.waitForSync();

    expect((await listOutbox()).map((item) => item.attemptCount)).toEqual([0, 0, 0]);
  });
});

describe("retry", () => {
  test("a replay after a lost response stores one record and completes the item", async () => {
    server.loseResponse(POST_ACK);
    await acknowledge(bulletins[0]);

    await device.sync();

    expect(server.listRequests(POST_ACK)).toHaveLength(2);
    expect(listRecordedIds()).toEqual([bulletins[0].id]);
    expect(await listOutbox()).toEqual([]);
  });

  test("an item is sent again only after its delay", async () => {
    server.fail(POST_ACK, { times: 1 });
    await acknowledge(bulletins[0]);

    await flush();
    expect(listRecordedIds()).toEqual([]);

    device.clock.advance(30_000);
    await flush();
    expect(listRecordedIds()).toEqual([bulletins[0].id]);
  });

  test("Retry-After lengthens the delay", async () => {
    server.fail(POST_ACK, { status: 429, code: "throttled", headers: { "Retry-After": "900" } });

    await acknowledge(bulletins[0]);

    expect(getRetryDelayMs((await listOutbox())[0])).toBeGreaterThan(800_000);
  });

  test("a reconnect clears the delay", async () => {
    server.fail(POST_ACK, { times: 1 });
    await acknowledge(bulletins[0]);
    await device.setOnline(false);

    await device.setOnline(true);

    expect(listRecordedIds()).toEqual([bulletins[0].id]);
  });

  test("a clock that is set back does not postpone the retry", async () => {
    server.fail(POST_ACK, { times: 1 });
    await acknowledge(bulletins[0]);

    device.clock.advance(-24 * MAX_RETRY_DELAY_MS);
    await flush();

    expect(listRecordedIds()).toEqual([bulletins[0].id]);
  });

  test("a flush stops after three connection failures in a row", async () => {
    const fourth = server.publishBulletin();
    await device.sync();
    await device.setOnline(false);
    await acknowledge(...bulletins, fourth);
    server.dropRequest("");

    await device.setOnline(true);

    expect((await listOutbox()).map((item) => item.attemptCount)).toEqual([1, 1, 1, 0]);
  });
});

describe("repeated failures", () => {
  async function failAttempts(attemptCount) {
    server.fail(POST_ACK, { status: 503, times: attemptCount });
    await acknowledge(bulletins[0]);
    for (let attempt = 2; attempt <= attemptCount; attempt += 1) {
      device.clock.advance(MAX_RETRY_DELAY_MS);
      await flush();
    }
  }

  test.each([
    [9, "retrying"],
    [10, "error"],
  ])("after %i attempts the state is %s", async (attemptCount, state) => {
    await failAttempts(attemptCount);

    expect(await listOutbox()).toMatchObject([{ attemptCount, state }]);
  });

  test("an item in the error state is still sent an hour later", async () => {
    await failAttempts(10);

    device.clock.advance(MAX_RETRY_DELAY_MS);
    await flush();

    expect(await listOutbox()).toEqual([]);
  });

  test("retryOutboxItem sends an item in the error state at once", async () => {
    await failAttempts(10);

    await device.call(retryOutboxItem, (await listOutbox())[0].id);
    await device.waitForSync();

    expect(await listOutbox()).toEqual([]);
  });

  test("discardOutboxItem keeps an item that the server has not refused", async () => {
    await failAttempts(1);

    await device.call(discardOutboxItem, (await listOutbox())[0].id);

    expect(await listOutbox()).toHaveLength(1);
  });
});

describe("refusal", () => {
  const getFirstBulletin = async () =>
    (await device.call(listBulletins)).find(({ id }) => id === bulletins[0].id);

  beforeEach(async () => {
    server.fail(POST_ACK, { status: 400, code: "invalid", message: "No such item.", times: 1 });
    await acknowledge(...bulletins);
  });

  test("the item fails alone, with the server's reason", async () => {
    expect(listRecordedIds()).toEqual(listIds(bulletins.slice(1)));
    expect(await listOutbox()).toMatchObject([
      { state: "failed", lastError: { code: "invalid", message: "No such item." } },
    ]);
  });

  test("a later sync does not send the item again", async () => {
    await device.sync();

    expect(server.listRequests(POST_ACK)).toHaveLength(3);
  });

  test("the acknowledgement shows as failed", async () => {
    expect((await getFirstBulletin()).acknowledgement.syncState).toBe("failed");
  });

  test("acknowledging again replaces the item", async () => {
    await acknowledge(bulletins[0]);

    expect(await listOutbox()).toEqual([]);
    expect((await getFirstBulletin()).acknowledgement.syncState).toBe("synced");
  });

  test("discardOutboxItem makes the bulletin need an acknowledgement again", async () => {
    await device.call(discardOutboxItem, (await listOutbox())[0].id);
    await device.waitForSync();

    expect((await getFirstBulletin()).needsAcknowledgement).toBe(true);
  });
});

describe.each([200, 401, 403, 404])("captive portal with status %i", (status) => {
  test("completes no item, removes no row and keeps the session", async () => {
    server.actAsCaptivePortal("", { status });

    await acknowledge(bulletins[0]);
    await device.sync();

    expect(await listOutbox()).toMatchObject([{ state: "retrying" }]);
    expect(await device.call(listBulletins)).toHaveLength(3);
    expect(getAccount()).toMatchObject({ status: "signedIn", needsSignIn: false });
  });
});

test("leaving a captive portal clears the delay, with no network event", async () => {
  server.actAsCaptivePortal("");
  await acknowledge(bulletins[0]);
  await device.sync();
  server.clearFaults();

  device.adapters.appState.enterForeground();
  await device.waitForSync();

  expect(await listOutbox()).toEqual([]);
});

describe("401 during a flush", () => {
  beforeEach(async () => {
    await device.setOnline(false);
    await acknowledge(...bulletins);
    const hold = server.holdResponse(POST_ACK);
    device.adapters.network.setOnline(true);
    await hold.received;
    server.deleteTokens();
    hold.release();
    await device.waitForSync();
  });

  test("asks for sign-in and counts no attempt", async () => {
    expect(getAccount()).toMatchObject({ status: "signedIn", needsSignIn: true });
    expect((await listOutbox()).map((item) => item.attemptCount)).toEqual([0, 0]);
  });

  test("sends only the revocation check, after a relaunch too", async () => {
    const requestCount = server.listRequests().length;

    await device.sync();
    await device.relaunch();

    const paths = server
      .listRequests()
      .slice(requestCount)
      .map((request) => request.path);
    expect(new Set(paths)).toEqual(new Set(["/assignments"]));
    expect(getAccount().needsSignIn).toBe(true);
  });

  test("resumes in order after sign-in", async () => {
    await device.signIn();

    expect(listRecordedIds()).toEqual(listIds(bulletins));
    expect(getAccount().needsSignIn).toBe(false);
  });
});

test.each(["fail", "dropRequest"])(
  "%s on every request does not end the session",
  async (fault) => {
    server[fault]("");

    await acknowledge(bulletins[0]);
    await device.sync();

    expect(getAccount()).toMatchObject({ status: "signedIn", needsSignIn: false });
  },
);
