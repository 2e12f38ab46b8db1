// Signs the seeded accounts in to the app and the console.

import { expect } from "@playwright/test";

import logins from "../../backend/dev/logins.json";
import { waitUntilIdle } from "./activity";

/** The credentials of a key of `accounts` in backend/dev/logins.json. */
export function getCredentials(accountKey) {
  return {
    organizationCode: logins.organizationCode,
    username: logins.accounts[accountKey],
    password: logins.password,
  };
}

async function submitCredentials(page, { organizationCode, username, password }) {
  await page.getByLabel(/^\s*Organization code/).fill(organizationCode);
  await page.getByLabel(/^\s*Username/).fill(username);
  const passwordField = page.getByLabel(/^\s*Password/);
  await passwordField.fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(passwordField).toBeHidden();
}

export function signInToApp(page, credentials = getCredentials("captain")) {
  return submitCredentials(page, credentials);
}

/** Also waits for the first sync and all of its downloads. */
export async function signInAndDownload(page, credentials) {
  await signInToApp(page, credentials);
  await waitUntilIdle(page);
}

export async function signInToConsole(page, credentials = getCredentials("administrator")) {
  await page.goto("/console/");
  await submitCredentials(page, credentials);
}
