// The requests that start and end a session on the server.

import { postLogin, postLogout } from "@/api/account.api";
import { ApiError, ERROR_CATEGORY } from "@/api/apiError";
import { createApiClient } from "@/api/client";

const REFUSAL_CODES = ["invalid_credentials", "disabled", "locked_out"];

/** `code` is one of REFUSAL_CODES, "offline" or "unavailable". */
export class SignInError extends Error {
  constructor(code, cause) {
    super(`sign-in failed with code ${code}`, { cause });
    this.name = "SignInError";
    this.code = code;
    this.retryAfterSeconds = cause?.retryAfterSeconds;
  }
}

function getSignInCode({ code, category }) {
  if (REFUSAL_CODES.includes(code)) return code;
  // A value that fails validation, such as an overlong username, is no account's credential.
  if (category === ERROR_CATEGORY.REJECTED) return "invalid_credentials";
  return category === ERROR_CATEGORY.CONNECTION ? "offline" : "unavailable";
}

/** Returns `{ token, user, organization }`, or throws a SignInError. */
export async function requestToken(adapters, { organizationCode, username, password }) {
  const { serverUrl, deviceName, network } = adapters;
  if (!(await network.isOnline())) throw new SignInError("offline");
  try {
    const credentials = { organizationCode, username, password, deviceName };
    return await postLogin(createApiClient({ serverUrl }), credentials);
  } catch (error) {
    throw error instanceof ApiError ? new SignInError(getSignInCode(error), error) : error;
  }
}

/** Makes one attempt, if there is a connection. A sign-out does not depend on it: it works offline. */
export async function revokeToken({ serverUrl, network }, token) {
  if (!(await network.isOnline())) return;
  try {
    await postLogout(createApiClient({ serverUrl, getToken: async () => token }));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}
