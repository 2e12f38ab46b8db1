import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { listBulletins, markBulletinRead, setChecklistItem } from "@/services/bulletins.service";
import { acceptMutationLocally } from "@/services/sync/outbox.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

let device, server, bulletin, itemIds;

beforeEach(async () => {
  device = await createSignedInDevice((fakeServer) => {
    bulletin = fakeServer.publishBulletin({
      checklist: [{ text: "Locate" }, { text: "Brief" }, { text: "Watch", required: false }],
    });
  });
  server = device.server;
  itemIds = bulletin.checklist.map(({ id }) => id);
});

const getTarget = () => ({ targetType: "bulletin", targetId: bulletin.id });
const getBulletin = async (source = device) => (await source.call(listBulletins))[0];
const setItem = (index, isChecked = true, source = device) =>
  source.call(setChecklistItem, { bulletinId: bulletin.id, itemId: itemIds[index], isChecked });

async function completeBulletin(source = device) {
  await Promise.all([setItem(0, true, source), setItem(1, true, source)]);
  await source.call(acknowledgeTarget, getTarget());
  await source.waitForSync();
}

async function createTablet() {
  const tablet = await createTestDevice({ server });
  await tablet.signIn();
  return tablet;
}

describe("progress", () => {
  test("ticks survive an offline relaunch, as one outbox item", async () => {
    await device.setOnline(false);
    await Promise.all([setItem(0), setItem(1), setItem(0, false)]);

    await device.relaunch();

    expect((await getBulletin()).checkedItemIds).toEqual([itemIds[1]]);
    expect(await device.call(listOutboxItems)).toHaveLength(1);
  });

  test("a tick made while the previous one is in flight survives and is sent", async () => {
    const hold = server.holdResponse("PUT /bulletins");
    await setItem(0);
    await hold.received;

    await setItem(1);
    hold.release();
    await device.waitForSync();

    expect((await getBulletin()).checkedItemIds).toEqual(itemIds.slice(0, 2));
    expect(server.listBulletinProgress()[0].checkedItemIds).toEqual(itemIds.slice(0, 2));
  });

  test("reading on a stale device keeps the ticks of another", async () => {
    const tablet = await createTablet();
    await setItem(0);
    await device.waitForSync();

    await tablet.call(markBulletinRead, bulletin.id);
    await tablet.waitForSync();

    expect((await getBulletin(tablet)).checkedItemIds).toEqual([itemIds[0]]);
  });

  test("ticking on a stale device keeps the ticks of another", async () => {
    const tablet = await createTablet();
    await setItem(0);
    await device.waitForSync();

    await setItem(1, true, tablet);
    await tablet.waitForSync();

    expect((await getBulletin(tablet)).checkedItemIds).toEqual(itemIds.slice(0, 2));
  });

  test("markBulletinRead sends one request however often the bulletin opens", async () => {
    await device.call(markBulletinRead, bulletin.id);
    await device.waitForSync();
    await device.call(markBulletinRead, bulletin.id);
    await device.waitForSync();

    expect(server.listRequests("PUT /bulletins")).toHaveLength(1);
  });
});

describe("acknowledgeTarget for a bulletin", () => {
  test("is refused while a required item is unticked", async () => {
    await Promise.all([setItem(0), setItem(2)]);

    await expect(device.call(acknowledgeTarget, getTarget())).rejects.toMatchObject({
      code: "checklist_incomplete",
    });
  });

  test("sends the ticked items", async () => {
    await completeBulletin();

    expect(server.listAcknowledgements()).toMatchObject([{ checkedItemIds: itemIds.slice(0, 2) }]);
  });

  test("a repeat sends nothing", async () => {
    await completeBulletin();

    await completeBulletin();

    expect(server.listRequests("POST /acks")).toHaveLength(1);
  });

  test("a second device adopts the first record", async () => {
    const tablet = await createTablet();
    await completeBulletin();

    await completeBulletin(tablet);

    const { acknowledgement } = await getBulletin();
    expect((await getBulletin(tablet)).acknowledgement).toEqual(acknowledgement);
  });

  test("is synced at once in a context with acceptMutationLocally", async () => {
    await Promise.all([setItem(0), setItem(1)]);
    const context = { ...device.getContext(), api: null };
    context.dispatchMutation = (...args) => acceptMutationLocally(context, ...args);

    await acknowledgeTarget(context, getTarget());

    expect((await getBulletin()).acknowledgement.syncState).toBe("synced");
  });
});

describe("pull", () => {
  test("a new device receives the ticks and the acknowledgement", async () => {
    await completeBulletin();

    expect(await getBulletin(await createTablet())).toMatchObject({
      checkedItemIds: itemIds.slice(0, 2),
      needsAcknowledgement: false,
    });
  });

  test("a withdrawn bulletin leaves the list", async () => {
    server.withdrawBulletin(bulletin);

    await device.sync();

    expect(await device.call(listBulletins)).toEqual([]);
  });

  test("records that the server lost are sent again with their original time", async () => {
    await completeBulletin();
    const [{ id, ackedAt }] = server.listAcknowledgements();
    server.deleteAcknowledgements();
    server.deleteBulletinProgress();

    await device.sync();

    expect(server.listAcknowledgements()).toMatchObject([{ id, ackedAt }]);
    expect(server.listBulletinProgress()).toMatchObject([{ checkedItemIds: itemIds.slice(0, 2) }]);
  });
});
