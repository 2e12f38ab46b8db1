// A device of the demo user in plain Node: the app's own services on the tests' stand-ins.

import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { postLogin } from "@/api/account.api";
import { createApiClient } from "@/api/client";
import { openLocalContext } from "@/services/session/localContext";
import { listAssignedDownloads } from "@/services/storage.service";
import { enqueueMutation } from "@/services/sync/outbox.service";
import { pullCollection } from "@/services/sync/pull.service";
import { COLLECTIONS } from "@/services/sync/registry";
import { createEmitter } from "@/utils/emitter";
import { createNodeDatabases } from "@test/standIns/nodeDatabases";
import { createNodeFiles } from "@test/standIns/nodeFiles";

import { BACKEND_DIRECTORY } from "../environment.mjs";

const LOGINS = JSON.parse(readFileSync(path.join(BACKEND_DIRECTORY, "dev", "logins.json")));

/** Sequential ids, because the server lists the records of one instant by id. */
function createIdSequence() {
  let idCount = 0;
  return { create: () => `00000000-0000-4000-9000-${String(++idCount).padStart(12, "0")}` };
}

/** Signs in on a new device, and returns its service context. */
export async function openDevice({ serverUrl, directory, now }) {
  const { token, user, organization } = await postLogin(createApiClient({ serverUrl }), {
    organizationCode: LOGINS.organizationCode,
    // The seed gives this account its reports.
    username: LOGINS.accounts.firstOfficer,
    password: LOGINS.password,
    deviceName: "Demo recorder",
  });
  const { context } = await openLocalContext({
    adapters: {
      databases: createNodeDatabases(directory),
      files: createNodeFiles(directory),
      ids: createIdSequence(),
    },
    clock: { now: () => new Date(now) },
    events: { dataChanged: createEmitter(), downloadProgress: createEmitter() },
    storageName: randomUUID(),
    canConnect: async () => true,
    isWifiRequired: async () => false,
  });
  return Object.assign(context, {
    account: { user, organization },
    api: createApiClient({ serverUrl, getToken: async () => token }),
    dispatchMutation: (transaction, mutation) => enqueueMutation(context, transaction, mutation),
    requestFlush() {},
  });
}

export async function pullAndDownload(context) {
  for (const collection of COLLECTIONS) {
    await pullCollection(context, collection);
    // A download that overlapped the next pull would make the order of the requests vary.
    await context.waitForDownloads();
  }
  await context.requestDownloads();
  const failedDownload = (await listAssignedDownloads(context)).find(({ isStored }) => !isStored);
  if (failedDownload) throw new Error(`the download of ${failedDownload.id} failed`);
}
