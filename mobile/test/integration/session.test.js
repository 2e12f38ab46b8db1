import { getActiveAccount } from "@/db/account.repository";
import { listBulletins } from "@/services/bulletins.service";
import { listLibrary } from "@/services/library.service";
import { DISABLED_RETENTION_MS } from "@/services/session/deviceAccounts.service";
import { getSessionManager } from "@/services/session/sessionManager";
import { selectAccount, signIn } from "@/store/account.store";
import { outboxApi } from "@/store/outbox.store";
import { selectSettings, updateSettings } from "@/store/settings.store";
import { createTestDevice } from "@test/testDevice";

import { createDeviceWithBulletins, POST_ACK } from "./support/acknowledgements";

let device, server, bulletins, acknowledge, listOutbox, listRecordedIds;

const getAccount = () => selectAccount(device.store.getState());

afterEach(() => jest.restoreAllMocks());

describe("signIn", () => {
  beforeEach(async () => {
    device = await createTestDevice();
    server = device.server;
  });

  const attemptSignIn = (overrides) =>
    device.store.dispatch(signIn({ ...server.getCredentials(), ...overrides })).unwrap();

  test("opens the account", async () => {
    await device.signIn();

    const { user, organization } = server;
    expect(getAccount()).toMatchObject({ status: "signedIn", user, organization });
  });

  test("rejects a wrong password and stays signed out", async () => {
    await expect(attemptSignIn({ password: "wrong" })).rejects.toEqual({
      code: "invalid_credentials",
    });
    expect(getAccount().status).toBe("signedOut");
  });

  test.each([
    ["a disabled account", "disabled", () => (server.user.status = "disabled")],
    ["no network", "offline", () => device.setOnline(false)],
    ["a captive portal", "offline", () => server.actAsCaptivePortal()],
    ["a server error", "unavailable", () => server.fail("")],
  ])("rejects %s with code %s", async (_cause, code, arrange) => {
    await arrange();

    await expect(attemptSignIn()).rejects.toEqual({ code });
  });

  test("rejects a lockout with its duration", async () => {
    server.fail("", { status: 429, code: "locked_out", headers: { "Retry-After": "900" } });

    await expect(attemptSignIn()).rejects.toEqual({ code: "locked_out", retryAfterSeconds: 900 });
  });

  test("settings survive a sign-out and a relaunch", async () => {
    await device.signIn();
    await device.store.dispatch(updateSettings({ isHighContrast: true }));

    await device.signOut();
    await device.relaunch();

    expect(selectSettings(device.store.getState()).isHighContrast).toBe(true);
  });
});

describe("a signed-in device", () => {
  let storageName;

  beforeEach(async () => {
    ({ device, server, bulletins, acknowledge, listOutbox, listRecordedIds } =
      await createDeviceWithBulletins());
    server.publishDocument({ crewRoles: ["captain"] });
    await device.sync();
    const deviceDatabase = await getSessionManager(device.adapters).getDeviceDatabase();
    ({ storageName } = await getActiveAccount(deviceDatabase, server.url));
  });

  async function inspectStorage() {
    const { databases, files, secureStorage } = device.adapters;
    return {
      hasDatabase: databases.exists(storageName),
      hasFiles: (await files.open(storageName).durable.list()).length > 0,
      hasToken: (await secureStorage.get(`token.${storageName}`)) !== null,
    };
  }

  const DELETED = { hasDatabase: false, hasFiles: false, hasToken: false };
  const RETAINED = { hasDatabase: true, hasFiles: true, hasToken: false };

  async function queueUnsentItem() {
    server.fail(POST_ACK, { times: 1 });
    await acknowledge(bulletins[0]);
  }

  describe("restoreSession", () => {
    test("opens the account and its library offline", async () => {
      await device.setOnline(false);

      await device.relaunch();

      expect(getAccount()).toMatchObject({ status: "signedIn", user: server.user });
      expect(await device.call(listLibrary)).toMatchObject([{ downloadState: "ready" }]);
    });

    test("keeps the session when the token cannot be read, and syncs once it can", async () => {
      jest.spyOn(console, "error").mockImplementation();
      const readSpy = jest.spyOn(device.adapters.secureStorage, "get");
      readSpy.mockRejectedValue(new Error("keychain is locked"));
      await device.relaunch();
      await acknowledge(bulletins[0]);
      expect(getAccount()).toMatchObject({ status: "signedIn", needsSignIn: false });

      readSpy.mockRestore();
      await device.sync();

      expect(listRecordedIds()).toEqual([bulletins[0].id]);
    });

    test("does not open the account for another server address", async () => {
      await device.terminate();
      device.adapters.serverUrl = (await createTestDevice()).server.url;

      await device.relaunch();

      expect(getAccount().status).toBe("signedOut");
    });

    test("restores the profile of the last sync", async () => {
      server.organization.dutyPhone = "+1 555 0199";
      await device.sync();
      await device.setOnline(false);

      await device.relaunch();

      expect(getAccount().organization.dutyPhone).toBe("+1 555 0199");
    });
  });

  describe("signOut", () => {
    test.each([true, false])("deletes the account's data when isOnline is %s", async (isOnline) => {
      await device.setOnline(isOnline);

      await device.signOut();

      expect(getAccount().status).toBe("signedOut");
      expect(await inspectStorage()).toEqual(DELETED);
    });

    test("revokes this device's token and leaves another device signed in", async () => {
      const tablet = await createTestDevice({ server });
      await tablet.signIn();

      await device.signOut();
      await tablet.sync();

      expect(server.listDevices()).toHaveLength(1);
      expect(selectAccount(tablet.store.getState()).needsSignIn).toBe(false);
    });

    test("keeps unsent items, and sends them at the user's next sign-in", async () => {
      await queueUnsentItem();
      await device.signOut();
      device.clock.advance(2 * DISABLED_RETENTION_MS);
      await device.relaunch();

      await device.signIn();

      expect(listRecordedIds()).toEqual([bulletins[0].id]);
    });

    test("aborts a running download and leaves no file", async () => {
      server.publishDocument({ title: "QRH" });
      const hold = server.holdResponse(/\/pages\//);
      device.getContext().requestSync();
      await hold.received;

      await device.signOut();

      expect(await inspectStorage()).toEqual(DELETED);
    });

    test("an interrupted deletion finishes at the next launch", async () => {
      jest.spyOn(console, "error").mockImplementation();
      jest.spyOn(device.adapters.files, "remove").mockRejectedValueOnce(new Error("interrupted"));
      await expect(device.signOut()).rejects.toMatchObject({ message: "interrupted" });

      await device.relaunch();

      expect(await inspectStorage()).toEqual(DELETED);
    });
  });

  describe.each([
    ["a sign-out", () => device.signOut()],
    ["a 401", () => server.deleteTokens()],
  ])("another user who signs in after %s", (_cause, endSession) => {
    let otherUser;
    const queryOutbox = () =>
      device.store.dispatch(outboxApi.endpoints.listOutbox.initiate()).unwrap();

    beforeEach(async () => {
      await queueUnsentItem();
      await queryOutbox();
      await endSession();
      await device.sync();
      otherUser = server.createUser({ username: "sokafor", crewRole: "cabin" });
      await device.signIn(otherUser);
    });

    test("sees nothing of the first user's, in the query cache either", async () => {
      expect(await queryOutbox()).toEqual([]);
      expect(await device.call(listLibrary)).toEqual([]);
      expect((await device.call(listBulletins)).filter((item) => item.acknowledgement)).toEqual([]);
    });

    test("sends nothing of the first user's, whose item stays on the device", async () => {
      expect([...listRecordedIds(), ...listRecordedIds(otherUser)]).toEqual([]);
      expect(await inspectStorage()).toEqual(RETAINED);
    });
  });

  describe("a disabled account", () => {
    beforeEach(async () => {
      await queueUnsentItem();
      server.user.status = "disabled";
      await device.sync();
    });

    test("is signed out at the next sync, with a notice that survives a relaunch", async () => {
      await device.relaunch();

      const { status, signOutReason, retainedUntil } = getAccount();
      expect([status, signOutReason]).toEqual(["signedOut", "disabled"]);
      expect((new Date(retainedUntil) - device.clock.now()) / 86_400_000).toBeCloseTo(7, 1);
    });

    test("sends its outbox when it is enabled again within 7 days", async () => {
      device.clock.advance(DISABLED_RETENTION_MS - 600_000);
      await device.relaunch();
      server.user.status = "active";

      await device.signIn();

      expect(listRecordedIds()).toEqual([bulletins[0].id]);
      expect(await listOutbox()).toEqual([]);
    });

    test("keeps its data past the 7 days once it has signed in again", async () => {
      server.user.status = "active";
      await device.signIn();

      device.clock.advance(DISABLED_RETENTION_MS);
      await device.relaunch();

      expect(getAccount()).toMatchObject({ status: "signedIn", signOutReason: null });
    });

    test("is deleted after 7 days", async () => {
      device.clock.advance(DISABLED_RETENTION_MS);

      await device.relaunch();

      expect(await inspectStorage()).toEqual(DELETED);
      expect(getAccount().signOutReason).toBeNull();
    });
  });

  test("a device that a new password paused is erased by a later revocation", async () => {
    server.expireTokens();
    await device.sync();
    server.revokeDevices();

    await device.sync();

    expect(await inspectStorage()).toEqual(DELETED);
  });

  test("device_revoked signs out and deletes the data, unsent items included", async () => {
    await queueUnsentItem();
    server.revokeDevices();

    await device.sync();

    expect(getAccount()).toMatchObject({ status: "signedOut", signOutReason: "device_revoked" });
    expect(await inspectStorage()).toEqual(DELETED);
  });
});
