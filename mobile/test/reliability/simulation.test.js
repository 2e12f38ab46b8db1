import { randomUUID } from "node:crypto";

import * as fc from "fast-check";

import { annotationKind } from "@/services/annotations/itemSync.service";
import { replyKind, reportKind } from "@/services/reports/reportMutations";
import { CONFLICT_OUTCOME } from "@/services/sync/outbox.service";
import { OUTBOX_KINDS } from "@/services/sync/registry";
import { progressCollection } from "@/services/training/progressSync.service";

import { createFakeScenario } from "./fakeScenario";
import { FAULT_OPERATIONS } from "./faults";
import { createSequenceArbitrary, OPERATIONS, runSimulation } from "./simulation";

const SEED = 1;
const TIMEOUT_MS = 600_000;

// The app logs every injected fault. The simulation fails on any other logged error.
beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** Returns the names of the steps that took effect. Shrinking is off: it would take minutes. */
async function checkSequences(operations, { length, numRuns }) {
  const appliedNames = [];
  const property = fc.asyncProperty(createSequenceArbitrary(operations, length), async (steps) => {
    const scenario = await createFakeScenario({ hasSecondAccount: "switchAccount" in operations });
    appliedNames.push(...(await runSimulation(scenario, steps, operations)));
  });
  await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
  return appliedNames;
}

test(
  "no fault loses or repeats a saved write of any outbox kind, and the devices agree",
  async () => {
    const sendSpies = new Map(OUTBOX_KINDS.map((kind) => [kind.name, jest.spyOn(kind, "send")]));

    const appliedNames = await checkSequences(OPERATIONS, { length: 220, numRuns: 2 });

    const isUnsent = (name) => sendSpies.get(name).mock.calls.length === 0;
    expect([...sendSpies.keys()].filter(isUnsent)).toEqual([]);
    expect(appliedNames).toEqual(expect.arrayContaining(Object.keys(FAULT_OPERATIONS)));
  },
  TIMEOUT_MS,
);

function wrapSend(kind, createSend) {
  const { send } = kind;
  jest.spyOn(kind, "send").mockImplementation(createSend(send));
}

// Each bug runs with the operations that can reach it, so that a short sequence finds it.
const INJECTED_BUGS = [
  {
    bug: "takes a captive portal's page for the server's acceptance",
    operationNames: ["createNote", "editNote", "captivePortal"],
    expectedMessage: /^texts of note/,
    injectBug: () =>
      wrapSend(
        annotationKind,
        (send) => (context, item) =>
          send(context, item).catch(() => ({ ...item.payload, updatedAt: item.createdAt })),
      ),
  },
  {
    bug: "gives a reply a new id at each attempt",
    operationNames: ["submitDraft", "replyOnDevice", "lostResponse"],
    expectedMessage: /^messages of report/,
    injectBug: () =>
      wrapSend(replyKind, (send) => (context, item) => {
        const id = item.attemptCount === 0 ? item.payload.id : randomUUID();
        return send(context, { ...item, payload: { ...item.payload, id } });
      }),
  },
  {
    bug: "drops a conflicting draft without asking",
    operationNames: ["saveDraft", "saveOnDesktop"],
    expectedMessage: /^narrative of report/,
    injectBug: () =>
      jest.spyOn(reportKind, "applyConflict").mockResolvedValue(CONFLICT_OUTCOME.RESOLVED),
  },
  {
    bug: "ignores another device's training progress",
    operationNames: ["takeQuiz", "finishLesson"],
    expectedMessage: /^lessons and attempts on device/,
    injectBug: () => jest.spyOn(progressCollection, "applySnapshot").mockResolvedValue(),
  },
];

test.each(INJECTED_BUGS)(
  "the simulation fails if the app $bug",
  async ({ operationNames, expectedMessage, injectBug }) => {
    const operations = Object.fromEntries(operationNames.map((name) => [name, OPERATIONS[name]]));
    injectBug();

    const check = checkSequences(operations, { length: 25, numRuns: 20 });

    await expect(check).rejects.toHaveProperty(
      "cause.message",
      expect.stringMatching(expectedMessage),
    );
  },
  TIMEOUT_MS,
);
