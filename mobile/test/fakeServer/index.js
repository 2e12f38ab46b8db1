import { addTeardown } from "../setup/teardown";
import { startFakeServer } from "./startFakeServer";

/** Starts a server that closes after the current test. */
export async function createFakeServer() {
  const server = await startFakeServer();
  addTeardown(server.close);
  return server;
}
