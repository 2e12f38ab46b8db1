import { postLogin } from "@/api/account.api";
import { createResponseError } from "@/api/apiError";
import { createApiClient } from "@/api/client";
import { getDocuments } from "@/api/documents.api";
import { createFakeServer } from "@test/fakeServer";
import { respondWithJson } from "@test/fakeServer/responses";

describe("createResponseError", () => {
  const createError = (status, data, headers = {}) =>
    createResponseError({ status, headers, data });

  test.each([
    [400, "invalid", "rejected"],
    [401, "not_authenticated", "access"],
    [403, "disabled", "access"],
    [403, "device_revoked", "access"],
    [403, "permission_denied", "rejected"],
    [404, "not_found", "rejected"],
    [408, "timeout", "temporary"],
    [409, "stale_version", "conflict"],
    [429, "throttled", "temporary"],
    [503, "server_error", "temporary"],
  ])("classifies %i %s as %s", (status, code, category) => {
    expect(createError(status, { code, message: "" })).toMatchObject({ code, category });
  });

  test.each([200, 302, 401, 403, 404, 409])(
    "classifies HTML with status %i as connection",
    (status) => {
      expect(createError(status, "<html>").category).toBe("connection");
    },
  );

  test.each([
    [{ "retry-after": "120" }, 120],
    [
      { "retry-after": "Thu, 01 Jan 2026 10:05:00 GMT", date: "Thu, 01 Jan 2026 10:00:00 GMT" },
      300,
    ],
    [{ "retry-after": "soon" }, undefined],
    [{}, undefined],
  ])("reads %j as retryAfterSeconds %s", (headers, expectedSeconds) => {
    expect(createError(503, "", headers).retryAfterSeconds).toBe(expectedSeconds);
  });
});

describe("createApiClient", () => {
  let server;

  beforeEach(async () => {
    server = await createFakeServer();
  });

  const createClient = (options) => createApiClient({ serverUrl: server.url, ...options });

  test("rejects with code timeout when the server is slower than timeoutMs", async () => {
    server.delay("", { delayMs: 60_000 });

    await expect(getDocuments(createClient({ timeoutMs: 20 }))).rejects.toMatchObject({
      category: "connection",
      code: "timeout",
    });
  });

  test("rejects with code unreachable when the connection drops", async () => {
    server.dropRequest("");

    await expect(getDocuments(createClient())).rejects.toMatchObject({ code: "unreachable" });
  });

  test("rejects with category aborted when the session's signal aborts", async () => {
    const controller = new AbortController();
    const hold = server.holdResponse("");
    const request = postLogin(createClient({ signal: controller.signal }), server.getCredentials());
    await hold.received;

    controller.abort();

    await expect(request).rejects.toMatchObject({ category: "aborted" });
  });

  test("rejects a JSON success that lacks the expected fields", async () => {
    server.addRoute("GET /portal", () => respondWithJson({ captive: true }), { isPublic: true });

    const request = createClient().request({ url: "/portal", expectedFields: ["id"] });

    await expect(request).rejects.toMatchObject({ code: "invalid_response" });
  });
});
