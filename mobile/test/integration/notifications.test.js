import { getSessionManager } from "@/services/session/sessionManager";
import { selectNotificationPermission } from "@/store/notifications.store";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

const listTargets = (device) => device.adapters.push.notifications.map(({ target }) => target);
const getPermission = (device) => selectNotificationPermission(device.store.getState());

async function enterForeground(device) {
  device.adapters.appState.enterForeground();
  await device.waitForSync();
}

afterEach(() => jest.restoreAllMocks());

describe("the backlog", () => {
  test("raises no notification", async () => {
    const device = await createSignedInDevice((server) => {
      server.publishDocument();
      server.publishBulletin();
    });

    expect(listTargets(device)).toEqual([]);
  });

  test("raises none when its first pull succeeds only on a later sync", async () => {
    const device = await createSignedInDevice((server) => {
      server.publishBulletin();
      server.fail("GET /bulletins");
    });

    device.server.clearFaults();
    await device.sync();

    expect(listTargets(device)).toEqual([]);
  });
});

describe("a new item", () => {
  test("a critical bulletin raises an urgent notification", async () => {
    const device = await createSignedInDevice((server) => server.publishBulletin());
    const { id } = device.server.publishBulletin({ level: "critical", title: "Volcanic ash" });

    await device.sync();

    expect(device.adapters.push.notifications).toEqual([
      {
        id: `bulletin-${id}`,
        title: "Critical bulletin",
        body: "Volcanic ash",
        isUrgent: true,
        target: { type: "bulletin", id },
      },
    ]);
  });

  test("a revision raises a notification with its version and effective date", async () => {
    const device = await createTestDevice();
    const document = device.server.publishDocument({ title: "Operations Manual" });
    await device.signIn();
    const fields = { version: "22", effectiveDate: "2099-01-15" };
    const { id } = device.server.publishRevision(document, fields);

    await device.sync();

    expect(device.adapters.push.notifications).toEqual([
      expect.objectContaining({
        body: "Operations Manual, Rev 22, effective 15 Jan 2099",
        target: { type: "revision", id },
      }),
    ]);
  });

  test("a newly assigned document announces no superseded revision", async () => {
    const device = await createSignedInDevice();
    const { id } = device.server.publishRevision(device.server.publishDocument());

    await device.sync();

    expect(listTargets(device)).toEqual([{ type: "revision", id }]);
  });

  test("is announced once across a relaunch and later changes", async () => {
    const device = await createSignedInDevice();
    const firstBulletin = device.server.publishBulletin();
    await device.sync();
    const secondBulletin = device.server.publishBulletin();

    await device.relaunch();

    expect(listTargets(device).map(({ id }) => id)).toEqual([firstBulletin.id, secondBulletin.id]);
  });

  test("is announced after a socket message, with no other trigger", async () => {
    const device = await createSignedInDevice();
    const { id } = device.server.publishBulletin();

    device.adapters.push.emitMessage(["bulletins"]);
    await device.waitForSync();

    expect(listTargets(device)).toEqual([{ type: "bulletin", id }]);
  });

  test("is announced by a background run with no store", async () => {
    const device = await createSignedInDevice();
    await device.terminate();
    const { id } = device.server.publishBulletin();

    await getSessionManager(device.adapters).runBackgroundSync();

    expect(listTargets(device)).toEqual([{ type: "bulletin", id }]);
  });

  test("is announced by the next sync when presenting it failed", async () => {
    const device = await createSignedInDevice();
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest.spyOn(device.adapters.push, "present").mockRejectedValueOnce(new Error("unavailable"));
    const { id } = device.server.publishBulletin();
    await device.sync();

    await device.relaunch();

    expect(listTargets(device)).toEqual([{ type: "bulletin", id }]);
  });
});

describe("the push token", () => {
  test("is sent once a launch", async () => {
    const device = await createSignedInDevice();

    await device.sync();

    expect(device.server.listRequests("PUT /push-token")).toHaveLength(1);
    expect(device.server.listDevices()[0].pushToken).toBe(device.adapters.push.pushToken);
  });

  test("is sent again after a failure", async () => {
    const device = await createSignedInDevice((server) => server.fail("PUT /push-token"));

    device.server.clearFaults();
    await device.sync();

    expect(device.server.listDevices()[0].pushToken).toBe(device.adapters.push.pushToken);
  });
});

describe("the permission", () => {
  test("an unanswered prompt does not delay the first sync", async () => {
    const device = await createTestDevice();
    jest.spyOn(device.adapters.push, "register").mockReturnValue(new Promise(() => {}));

    await device.signIn();

    expect(device.server.listRequests("GET /bulletins")).toHaveLength(1);
    expect(getPermission(device)).toBe("unknown");
  });

  test("is read again when the app enters the foreground", async () => {
    const device = await createSignedInDevice();
    expect(getPermission(device)).toBe("granted");

    device.adapters.push.isPermissionGranted = false;
    await enterForeground(device);

    expect(getPermission(device)).toBe("denied");
  });
});

describe("signing out", () => {
  test("clears the notification tray", async () => {
    const device = await createSignedInDevice();
    device.server.publishBulletin();
    await device.sync();

    await device.signOut();

    expect(listTargets(device)).toEqual([]);
  });

  test("closes the socket, and the next sign-in opens one with the new token", async () => {
    const device = await createTestDevice();
    const closeSocket = jest.fn();
    const onReceive = jest.spyOn(device.adapters.push, "onReceive").mockReturnValue(closeSocket);
    await device.signIn();

    await device.signOut();
    await device.signIn();

    expect(closeSocket).toHaveBeenCalledTimes(1);
    expect(onReceive).toHaveBeenLastCalledWith(
      device.server.listDevices()[0].token,
      expect.any(Function),
    );
  });
});
