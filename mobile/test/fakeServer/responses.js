// The responses of the fake server's routes: `{ status, headers, body }`.
import { calculateSha256 } from "../factories/revisionContent";

export function respondWithJson(value, status = 200, headers = {}) {
  return {
    status,
    headers: { "Content-Type": "application/json", ...headers },
    body: Buffer.from(JSON.stringify(value)),
  };
}

export function respondWithBytes(body, contentType) {
  return { status: 200, headers: { "Content-Type": contentType }, body };
}

export function respondWithNoContent() {
  return { status: 204, headers: {}, body: Buffer.alloc(0) };
}

/** `details` adds fields to the error's body, and `headers` to the response. */
export function respondWithError(status, code, { headers, ...details } = {}) {
  return respondWithJson({ code, message: `Refused with ${code}.`, ...details }, status, headers);
}

export function respondWithSnapshot(request, items) {
  const etag = `"${calculateSha256(JSON.stringify(items))}"`;
  return request.headers["if-none-match"] === etag
    ? { status: 304, headers: { ETag: etag }, body: Buffer.alloc(0) }
    : respondWithJson({ items }, 200, { ETag: etag });
}
