// Acknowledgements as the ordinary write of the sync tests.
import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { createSignedInDevice } from "@test/testDevice";

export const POST_ACK = "POST /acks";

/** Returns a signed-in device with three bulletins to acknowledge, and functions bound to it. */
export async function createDeviceWithBulletins() {
  let bulletins;
  const device = await createSignedInDevice((server) => {
    bulletins = ["First", "Second", "Third"].map((title) => server.publishBulletin({ title }));
  });

  async function acknowledge(...targets) {
    for (const { id } of targets) {
      await device.call(acknowledgeTarget, { targetType: "bulletin", targetId: id });
    }
    await device.waitForSync();
  }

  return {
    device,
    server: device.server,
    bulletins,
    acknowledge,
    listOutbox: () => device.call(listOutboxItems),
    /** Returns the ids that the server's record holds, in the order of arrival. */
    listRecordedIds: (user) => device.server.listAcknowledgements(user).map((ack) => ack.targetId),
  };
}
