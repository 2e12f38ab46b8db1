// The one RTK Query API. Its endpoints call services, never HTTP; services name the tags that a
// write or a sync changed, so screens stay current without polling.

import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import { ServiceError } from "@/services/serviceError";
import { FileError } from "@/utils/fileErrors";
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

// The class decides, because every error of an Expo module has a `code` too.
function isRefusal(error) {
  return error instanceof ServiceError || error instanceof FileError;
}

/**
 * Returns a `queryFn` that calls `service(context, argument)` for the open account. A screen
 * explains a refusal by its `code`. Any other error is logged, and gets the code "internal_error".
 */
export function createQueryFn(service) {
  return async (argument, { extra: { sessionManager }, endpoint }) => {
    const context = sessionManager.getContext();
    if (!context) return { error: { code: "signed_out", message: "no account is open" } };
    try {
      return { data: (await service(context, argument)) ?? null };
    } catch (error) {
      if (isRefusal(error)) return { error: { code: error.code, message: error.message } };
      // A sign-out closes the database under the queries that are still running.
      if (context === sessionManager.getContext()) logError(endpoint, error);
      return { error: { code: "internal_error", message: error.message } };
    }
  };
}
