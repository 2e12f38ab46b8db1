// The server under the contract suite: the real, seeded one at CONTRACT_SERVER_URL, or else the
// fake one with equivalent content.
import { globalAgent } from "node:http";

import { postLogin } from "@/api/account.api";
import { createApiClient } from "@/api/client";
import { createSection } from "@test/factories/changes";
import { createLesson, createSlide } from "@test/factories/courses";
import { createFakeServer } from "@test/fakeServer";
import { createNodeFiles } from "@test/standIns/nodeFiles";
import { createTemporaryDirectory } from "@test/standIns/temporaryDirectories";

import logins from "../../../backend/dev/logins.json";

// Each test file has its own copy of axios, which adds its listeners to the pooled sockets.
afterAll(() => globalAgent.destroy());

function connectToRealServer(url) {
  const { organizationCode, password, accounts } = logins;
  return {
    url,
    getCredentials: (account) => ({ organizationCode, password, username: accounts[account] }),
  };
}

async function startSeededFakeServer() {
  const server = await createFakeServer();
  const userByAccount = {
    captain: server.user,
    cabin: server.createUser({ username: "cabin", crewRole: "cabin" }),
    disabled: server.createUser({ username: "disabled", status: "disabled" }),
  };
  server.publishDocument({ title: "QRH", type: "qrh", crewRoles: ["captain"] });
  const manual = server.publishDocument();
  server.publishRevision(manual, { effectiveDate: "2099-01-01", requiresAck: true });
  server.publishChangeList(...manual.revisions, { sections: [createSection("Crosswind")] });
  server.publishBulletin({ requiresAck: false });
  server.publishBulletin({ checklist: [{ text: "Locate" }, { text: "Brief" }] });
  const slides = ["text", "image", "gallery", "video", "check"].map((kind) => createSlide(kind));
  server.publishCourse({ lessons: [createLesson("Contamination", slides)] });
  server.publishNewsletter({
    metrics: [{ label: "Reports received", value: 214 }],
    series: [{ name: "Reports", points: [{ date: "2026-12-01", value: 26.4 }] }],
  });
  return {
    url: server.url,
    getCredentials: (account) => server.getCredentials(userByAccount[account]),
  };
}

/** Returns an empty file store for a test's uploads and downloads. */
export function openFileStore() {
  return createNodeFiles(createTemporaryDirectory()).open("contract").durable;
}

/** Accounts are named as in backend/dev/logins.json: "captain", "cabin" or "disabled". */
export async function openContractServer() {
  const realUrl = process.env.CONTRACT_SERVER_URL;
  const { url, getCredentials } = realUrl
    ? connectToRealServer(realUrl)
    : await startSeededFakeServer();

  const createClient = (token) => createApiClient({ serverUrl: url, getToken: async () => token });
  const requestLogin = (account, overrides) =>
    postLogin(createClient(), { ...getCredentials(account), deviceName: "Contract", ...overrides });

  return {
    url,
    getCredentials,
    createClient,
    requestLogin,
    /** Returns the API client of a new device. */
    signIn: async (account = "captain") => createClient((await requestLogin(account)).token),
  };
}
