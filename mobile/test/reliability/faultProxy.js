// A loopback proxy between one simulated device and the server, which injects network faults.
import { once } from "node:events";
import http from "node:http";
import { buffer as readBuffer } from "node:stream/consumers";

const PORTAL_STATUSES = [200, 401, 404, 511];
const SERVER_ERROR_STATUSES = [500, 502, 503, 504];

function createHtmlResponse(statuses, variant) {
  const status = statuses[variant % statuses.length];
  return { status, headers: { "content-type": "text/html" }, body: "<title>Not the API</title>" };
}

/** Resolves to null if the server is unreachable, or dies during the request. */
function forwardRequest(serverUrl, { method, url, headers, body }) {
  return new Promise((resolve) => {
    const request = http.request(serverUrl + url, { method, headers, agent: false }, (response) =>
      readBuffer(response).then(
        (bytes) => resolve({ status: response.statusCode, headers: response.headers, body: bytes }),
        () => resolve(null),
      ),
    );
    request.on("error", () => resolve(null)).end(body);
  });
}

// Each returns the device's response, or null to drop the connection.
const INTERCEPTOR_BY_FAULT = {
  // The device gets no answer, and the request reaches the server after later ones.
  timeout: ({ defer }) => defer(),
  lostResponse: ({ forward }) => forward().then(() => null),
  captivePortal: ({ variant }) => createHtmlResponse(PORTAL_STATUSES, variant),
  async serverError({ forward, variant }) {
    // A gateway can fail after the server has committed.
    if (variant % 3 === 0) await forward();
    return createHtmlResponse(SERVER_ERROR_STATUSES, variant);
  },
};

export const NETWORK_FAULTS = Object.keys(INTERCEPTOR_BY_FAULT);

export async function startFaultProxy(serverUrl) {
  const deferredRequests = [];
  const activeExchanges = new Set();
  let fault = null;

  async function handleExchange(incomingMessage, serverResponse) {
    const { method, url, headers } = incomingMessage;
    // The device aborts its requests when it signs out or is killed.
    const body = await readBuffer(incomingMessage).catch(() => null);
    if (!body) return;
    const request = { method, url, headers, body };
    const forward = () => forwardRequest(serverUrl, request);
    function defer() {
      // A late read changes nothing on the server.
      if (method !== "GET") deferredRequests.push(request);
      return null;
    }
    const response = await (fault
      ? INTERCEPTOR_BY_FAULT[fault.name]({ forward, defer, variant: fault.variant })
      : forward());
    if (response) serverResponse.writeHead(response.status, response.headers).end(response.body);
    else serverResponse.destroy();
  }

  const httpServer = http.createServer((incomingMessage, serverResponse) => {
    const exchange = handleExchange(incomingMessage, serverResponse);
    activeExchanges.add(exchange);
    exchange.finally(() => activeExchanges.delete(exchange));
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    /** @param {{name: string, variant: number} | null} nextFault */
    setFault(nextFault) {
      fault = nextFault;
    },
    async deliverDeferredRequests() {
      await Promise.all(activeExchanges);
      for (const request of deferredRequests.splice(0)) await forwardRequest(serverUrl, request);
    },
    close: () => httpServer.close().closeAllConnections(),
  };
}
