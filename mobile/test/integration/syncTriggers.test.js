import { listBulletins } from "@/services/bulletins.service";
import { listLibrary } from "@/services/library.service";
import { getSessionManager } from "@/services/session/sessionManager";
import { selectAccount } from "@/store/account.store";
import { libraryApi } from "@/store/library.store";
import { selectSyncStatus } from "@/store/sync.store";
import { createSignedInDevice } from "@test/testDevice";

import { createDeviceWithBulletins, POST_ACK } from "./support/acknowledgements";

let device, server, bulletins, acknowledge, listRecordedIds;

async function createDevice() {
  ({ device, server, bulletins, acknowledge, listRecordedIds } = await createDeviceWithBulletins());
}

const runBackgroundSync = () => getSessionManager(device.adapters).runBackgroundSync();
const getStatus = () => selectSyncStatus(device.store.getState());

describe("after a sign-out and a sign-in with no restart", () => {
  beforeEach(async () => {
    await createDevice();
    await device.signOut();
    await device.signIn();
  });

  test.each([
    ["reconnect", () => device.setOnline(false).then(() => device.setOnline(true))],
    ["foreground", () => device.adapters.appState.enterForeground()],
    ["pull-to-refresh", () => device.sync()],
    ["the background task", runBackgroundSync],
    ["a change message", () => device.adapters.push.emitMessage()],
  ])("%s pulls once", async (_trigger, fireTrigger) => {
    const requestCount = server.listRequests("GET /bulletins").length;
    server.publishBulletin();

    await fireTrigger();
    await device.waitForSync();

    expect(await device.call(listBulletins)).toHaveLength(4);
    expect(server.listRequests("GET /bulletins")).toHaveLength(requestCount + 1);
  });

  test("a change message pulls only the collections that it names", async () => {
    const requestCount = server.listRequests().length;

    device.adapters.push.emitMessage(["bulletins"]);
    await device.waitForSync();

    expect(server.listRequests().slice(requestCount)).toMatchObject([
      { summary: "GET /bulletins" },
    ]);
  });

  test("a local write is sent with no other request", async () => {
    const requestCount = server.listRequests().length;

    await acknowledge(bulletins[0]);

    expect(server.listRequests().slice(requestCount)).toMatchObject([{ summary: POST_ACK }]);
  });
});

describe("runBackgroundSync in a process with no store", () => {
  beforeEach(async () => {
    await createDevice();
    await device.setOnline(false);
    await acknowledge(bulletins[0]);
    await device.terminate();
    device.adapters.network.setOnline(true);
  });

  test("sends the outbox", async () => {
    await runBackgroundSync();

    expect(listRecordedIds()).toEqual([bulletins[0].id]);
  });

  test("downloads a new revision before it resolves", async () => {
    server.publishDocument();

    await runBackgroundSync();

    expect(await device.call(listLibrary)).toMatchObject([{ downloadState: "ready" }]);
  });

  test("signs out a disabled account", async () => {
    server.user.status = "disabled";

    await runBackgroundSync();

    await device.setOnline(false);
    await device.relaunch();
    expect(selectAccount(device.store.getState()).signOutReason).toBe("disabled");
  });
});

describe("pull", () => {
  beforeEach(createDevice);

  test("an unchanged collection is requested with its ETag and invalidates nothing", async () => {
    const listener = jest.fn();
    getSessionManager(device.adapters).events.dataChanged.subscribe(listener);

    await device.sync();

    expect(server.listRequests("GET /bulletins").at(-1).headers).toHaveProperty("if-none-match");
    expect(listener).not.toHaveBeenCalled();
  });

  test("a failing collection sets hasPullError and does not stop the others", async () => {
    const { lastSyncedAt } = getStatus();
    server.fail("GET /documents");
    server.publishBulletin();

    await device.sync();

    expect(getStatus()).toMatchObject({ hasPullError: true, isSyncing: false, lastSyncedAt });
    expect(await device.call(listBulletins)).toHaveLength(4);
  });

  test("lastSyncedAt is available after an offline launch", async () => {
    const { lastSyncedAt } = getStatus();
    await device.setOnline(false);

    await device.relaunch();

    expect(getStatus()).toMatchObject({ isOnline: false, lastSyncedAt });
    expect(lastSyncedAt).not.toBeNull();
  });
});

describe("timers", () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date("2026-06-30T23:00:00Z"), doNotFake: ["nextTick"] });
  });

  afterEach(() => jest.useRealTimers());

  async function advanceTime(milliseconds) {
    await jest.advanceTimersByTimeAsync(milliseconds);
    await device.waitForSync();
  }

  test("a failed item is sent again after 30 seconds with no other trigger", async () => {
    await createDevice();
    server.fail(POST_ACK, { times: 1 });
    await acknowledge(bulletins[0]);

    await advanceTime(30_000);

    expect(listRecordedIds()).toEqual([bulletins[0].id]);
  });

  test("a failed pull is repeated after 30 seconds", async () => {
    await createDevice();
    server.dropRequest("", { times: 1 });
    await device.sync();

    await advanceTime(30_000);

    expect(getStatus().hasPullError).toBe(false);
  });

  test("a failed download is repeated after its delay", async () => {
    device = await createSignedInDevice((fakeServer) => {
      fakeServer.publishDocument();
      fakeServer.fail(/\/file$/);
    });
    device.server.clearFaults();

    await advanceTime(30_000);

    expect(await device.call(listLibrary)).toMatchObject([{ downloadState: "ready" }]);
  });

  test("a subscribed library query switches revision at 00:00 UTC, offline", async () => {
    device = await createSignedInDevice((fakeServer) => {
      fakeServer.publishRevision(fakeServer.publishDocument(), { effectiveDate: "2026-07-01" });
    });
    await device.setOnline(false);
    const { initiate, select } = libraryApi.endpoints.getLibrary;
    await device.store.dispatch(initiate());

    await advanceTime(3_600_000);
    await device.store.dispatch(libraryApi.util.getRunningQueryThunk("getLibrary"));

    expect(select()(device.store.getState()).data[0].currentRevision.version).toBe("2");
  });
});
