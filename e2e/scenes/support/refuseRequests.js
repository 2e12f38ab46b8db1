// Refuses a write in the server's place, for states that valid input cannot reach.

/** Answers each request for `/api/v1/<pathGlob>` with status 403 and `message`. */
export function refuseRequests(page, pathGlob, message) {
  return page.route(`**/api/v1/${pathGlob}`, (route) =>
    route.fulfill({
      status: 403,
      headers: { "access-control-allow-origin": "*" },
      json: { code: "permission_denied", message },
    }),
  );
}
