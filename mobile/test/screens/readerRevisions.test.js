import { fireEvent, screen, within } from "@testing-library/react-native";

import { getLibraryDocument, removeDocumentFiles } from "@/services/library.service";
import { renderApp } from "@test/renderApp";
import { createDeviceWithDocument, findCurrentPage, renderReader } from "@test/renderReader";

import { pressControl } from "./support";

const QRH = { version: "14", pages: [{ label: "iv", text: "See Evacuation" }] };

async function renderQrh() {
  const library = await createDeviceWithDocument(QRH);
  await renderReader(library);
  return library;
}

describe("revisions", () => {
  test("an open revision stays open and is labelled when a newer one supersedes it", async () => {
    const { device, document } = await renderQrh();
    device.server.publishRevision(document, { version: "15", effectiveDate: "2026-02-01" });
    await device.sync();

    await screen.findByText("Superseded by Rev 15");
    expect(screen.getByRole("img", { name: "Page iv. See Evacuation" })).toBeOnTheScreen();
  });

  test("the superseded banner opens the revision in force", async () => {
    const { device, document } = await renderQrh();
    device.server.publishRevision(document, { version: "15", effectiveDate: "2026-02-01" });
    await device.sync();
    await pressControl("Open Rev 15");
    expect(await screen.findByText("Rev 15 · effective 1 Feb 2026")).toBeOnTheScreen();
  });

  test("an open revision that is withdrawn is not called superseded by an earlier one", async () => {
    const library = await createDeviceWithDocument(QRH);
    const { device, document } = library;
    const { id } = device.server.publishRevision(document, { effectiveDate: "2026-02-01" });
    await device.sync();
    await renderReader(library);

    device.server.withdrawRevision(document, id);
    await device.sync();

    expect(await screen.findByText(/^This revision was withdrawn/)).toBeOnTheScreen();
  });

  test("a missing page of a withdrawn revision promises no download", async () => {
    const library = await createDeviceWithDocument(QRH);
    const { device, document } = library;
    const { id } = device.server.publishRevision(document, { effectiveDate: "2026-02-01" });
    await device.sync();
    await renderReader(library);
    await screen.findByTestId("page-image-1");
    device.server.withdrawRevision(document, id);
    await device.sync();
    await screen.findByText(/^This revision was withdrawn/);

    fireEvent(screen.getByTestId("page-image-1"), "error", { nativeEvent: {} });

    const page = within(screen.getByTestId("page-1"));
    expect(await page.findByText("This revision was removed from the device.")).toBeOnTheScreen();
  });

  test("a future revision is labelled as not yet in force", async () => {
    const library = await createDeviceWithDocument(QRH);
    const { device, document } = library;
    const { id } = device.server.publishRevision(document, { effectiveDate: "2099-01-15" });
    await device.sync();
    await renderReader(library, { params: { revisionId: id } });
    expect(await screen.findByText("Not yet in force")).toBeOnTheScreen();
    expect(screen.getByText("Rev 2 · Effective on 15 Jan 2099")).toBeOnTheScreen();
  });

  test("a revision that requires acknowledgement shows its banner and is recorded as opened", async () => {
    const library = await createDeviceWithDocument({ ...QRH, requiresAck: true });
    await renderReader(library);
    await screen.findByText("Rev 14 awaits your acknowledgement");
    const { currentRevision } = await library.device.call(getLibraryDocument, library.document.id);
    expect(currentRevision.openedAt).toEqual(expect.any(String));
  });

  test("a document that is not on the device opens after its download", async () => {
    const { device, document } = await createDeviceWithDocument(QRH);
    await device.call(removeDocumentFiles, document.id);
    await device.waitForSync();
    await renderApp(device, { path: `/reader/${document.id}` });
    await pressControl("Download");
    expect(await findCurrentPage(1)).toBeOnTheScreen();
  });

  test("an unassigned document says that it is not available", async () => {
    const { device } = await createDeviceWithDocument(QRH);
    await renderApp(device, { path: "/reader/unknown" });
    expect(await screen.findByText("This document isn't available")).toBeOnTheScreen();
  });
});
