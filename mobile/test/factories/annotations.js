// Arranges an annotated manual on a test device, and revises it.
import { createAnnotation, listAnnotations } from "@/services/annotations/annotations.service";
import { createTab, listTabs } from "@/services/annotations/tabs.service";

import { createSignedInDevice, createTestDevice } from "../testDevice";

/** Returns the word range of the first occurrence of `phrase`, which consists of whole words. */
export function findPhraseRange(pageSource, phrase) {
  const text = (pageSource.text ?? pageSource).replaceAll("\n", " ");
  if (!text.includes(phrase)) throw new Error(`phrase "${phrase}" is not in "${text}"`);
  const firstWord = text.slice(0, text.indexOf(phrase)).split(" ").length - 1;
  return { firstWord, lastWord: firstWord + phrase.split(" ").length - 1 };
}

/** Publishes a manual on `device`'s server, or on a new device's, and downloads it. */
export async function createAnnotatedManual(pages, { device: givenDevice, ...fields } = {}) {
  const device = givenDevice ?? (await createSignedInDevice());
  const document = device.server.publishDocument({ pages, ...fields });
  await device.sync();
  const firstTarget = { documentId: document.id, revisionId: document.revisions[0].id };
  const getLatestTarget = () => ({ ...firstTarget, revisionId: document.revisions[0].id });

  return {
    device,
    document,
    firstTarget,
    /** Annotates `phrase` in the first revision, or the page if there is none. Returns the id. */
    async annotate(page, phrase, body) {
      const range = phrase && findPhraseRange(pages[page - 1], phrase);
      return (await device.call(createAnnotation, { ...firstTarget, page, range, body })).id;
    },
    async addTab(page, label = "Tab") {
      return (await device.call(createTab, { ...firstTarget, page, label, color: "blue" })).id;
    },
    /** Publishes and downloads a revision, and returns its id. */
    async revise(newPages, revisionFields) {
      const { id } = device.server.publishRevision(document, {
        pages: newPages,
        ...revisionFields,
      });
      await device.sync();
      return id;
    },
    async addDevice() {
      await device.waitForSync();
      const otherDevice = await createTestDevice({ server: device.server });
      await otherDevice.signIn();
      return otherDevice;
    },
    listAnnotations: (source = device) => source.call(listAnnotations, getLatestTarget()),
    listTabs: (source = device) => source.call(listTabs, getLatestTarget()),
  };
}
