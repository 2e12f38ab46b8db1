// An in-memory Crewbinder server on a loopback port. Each feature module adds its routes, and
// returns the functions with which tests arrange and inspect its data.
import { once } from "node:events";
import { createServer } from "node:http";
import { buffer as readBuffer } from "node:stream/consumers";

import { installAccounts } from "./accounts";
import { installAcknowledgements } from "./acknowledgements";
import { installAnnotations } from "./annotations";
import { installBulletins } from "./bulletins";
import { installChanges } from "./changes";
import { installDocuments } from "./documents";
import { createFaults, matchesRequest } from "./faults";
import { installNewsletters } from "./newsletters";
import { installPush } from "./push";
import { installReports } from "./reports";
import { respondWithError } from "./responses";
import { installTraining } from "./training";

const FEATURES = [
  installAccounts,
  installDocuments,
  installChanges,
  installBulletins,
  installAcknowledgements,
  installPush,
  installAnnotations,
  installReports,
  installTraining,
  installNewsletters,
];

async function parseRequest(incomingMessage) {
  const { method, headers } = incomingMessage;
  const url = new URL(incomingMessage.url, "http://127.0.0.1");
  const path = url.pathname.replace(/^\/api\/v1/, "");
  const rawBody = await readBuffer(incomingMessage);
  const isJson = rawBody.length > 0 && headers["content-type"]?.includes("json");
  return {
    method,
    path,
    headers,
    rawBody,
    summary: `${method} ${path}${url.search}`,
    query: Object.fromEntries(url.searchParams),
    body: isJson ? JSON.parse(rawBody) : undefined,
  };
}

/** Runs until `server.close()`. It needs no Jest globals, so benchmarks use it too. */
export async function startFakeServer() {
  const routes = [];
  const requests = [];
  const { applyFaults, controls } = createFaults();

  const server = {
    ...controls,
    /** `handler({ params, query, body, rawBody, headers, user, device })` returns the response. */
    addRoute(template, handler, { isPublic = false } = {}) {
      const pattern = new RegExp(`^${template.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
      routes.push({ pattern, handler, isPublic });
    },
    /** Returns the requests received so far. `matcher` is as for a fault. */
    listRequests: (matcher = "") => requests.filter((request) => matchesRequest(matcher, request)),
  };
  FEATURES.forEach((installFeature) => Object.assign(server, installFeature(server)));

  function routeRequest(request) {
    const target = `${request.method} ${request.path}`;
    const route = routes.find(({ pattern }) => pattern.test(target));
    if (!route) return respondWithError(404, "not_found");
    const { refusal, ...identity } = route.isPublic ? {} : server.authenticate(request);
    const params = route.pattern.exec(target).groups;
    return refusal ?? route.handler({ ...request, ...identity, params });
  }

  const httpServer = createServer(async (incomingMessage, serverResponse) => {
    // The client may abort while its body is read.
    const request = await parseRequest(incomingMessage).catch((error) => {
      if (!incomingMessage.destroyed) throw error;
    });
    if (!request) return;
    requests.push(request);
    const response = await applyFaults(request, () => routeRequest(request));
    if (response) {
      const headers = { ...response.headers, Connection: "close" };
      serverResponse.writeHead(response.status, headers).end(response.body);
    } else {
      serverResponse.destroy();
    }
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");

  server.close = () => httpServer.close().closeAllConnections();
  server.url = `http://127.0.0.1:${httpServer.address().port}`;
  return server;
}
