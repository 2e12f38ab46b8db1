// Steps that the tests of the Settings and readiness screens share.
import { listLibrary, removeDocumentFiles } from "@/services/library.service";
import { createSignedInDevice } from "@test/testDevice";

export const QRH = { title: "M200 QRH", code: "QRH", pages: ["Engine fire", "Cargo fire"] };

export const createDeviceWithQrh = () =>
  createSignedInDevice((server) => server.publishDocument(QRH));

export async function removeFirstDocument(device) {
  const [document] = await device.call(listLibrary);
  await device.call(removeDocumentFiles, document.id);
  await device.waitForSync();
}
