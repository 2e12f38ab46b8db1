// Reads the e-mail that the worker wrote to files.

import { existsSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { E2E_ENVIRONMENT } from "./environment.mjs";

const MESSAGE_SEPARATOR = "-".repeat(79);

function listMessages() {
  const directory = E2E_ENVIRONMENT.EMAIL_FILE_PATH;
  const fileNames = existsSync(directory) ? readdirSync(directory).sort() : [];
  return fileNames.flatMap((fileName) =>
    readFileSync(path.join(directory, fileName), "utf8").split(MESSAGE_SEPARATOR),
  );
}

export function deleteEmails() {
  rmSync(E2E_ENVIRONMENT.EMAIL_FILE_PATH, { force: true, recursive: true });
}

/** Waits for a message to `recipient`, and returns the path of the link in the latest one. */
export async function waitForEmailedPath(recipient) {
  const findUrl = () =>
    listMessages()
      .findLast((message) => message.includes(`To: ${recipient}`))
      ?.match(/http\S+/)?.[0];
  await expect.poll(findUrl).toBeTruthy();
  return new URL(findUrl()).pathname;
}
