// The one RTK Query API. Its endpoints call services, never HTTP; services name the tags that a
// write or a sync changed, so screens stay current without polling.

import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import { logError } from "@/utils/logError";

export const serviceApi = createApi({
  reducerPath: "services",
  baseQuery: fakeBaseQuery(),
  tagTypes: [
    "Library",
    "Changes",
    "StorageUsage",
    "ReadingPosition",
    "Outbox",
    "Bulletins",
    "Annotations",
    "Reports",
    "Training",
    "CourseMedia",
    "Newsletters",
  ],
  endpoints: () => ({}),
});

/**
 * Returns a `queryFn` that calls `service(context, argument)` for the open account. An error with
 * a `code` is a refusal that the screen explains; any other is a fault, and is also logged.
 */
export function createQueryFn(service) {
  return async (argument, { extra: { sessionManager }, endpoint }) => {
    const context = sessionManager.getContext();
    if (!context) return { error: { code: "signed_out", message: "no account is open" } };
    try {
      return { data: (await service(context, argument)) ?? null };
    } catch (error) {
      const { code, message, fields } = error;
      // A sign-out closes the database under the queries that are still running.
      if (!code && context === sessionManager.getContext()) logError(endpoint, error);
      return { error: { code: code ?? "internal_error", message, fields } };
    }
  };
}
