// Runs the contract suite, which Jest also runs against the fake server, against the real one.

import { spawnSync } from "node:child_process";

import { MOBILE_DIRECTORY } from "../scripts/environment.mjs";
import { SERVER_URL } from "./support/environment.mjs";
import { expect, test } from "./support/fixtures";

test("the real server passes the contract suite", () => {
  test.slow();
  const { status, stderr } = spawnSync(
    "npx",
    ["jest", "test/contract", "--runInBand", "--selectProjects", "node"],
    {
      cwd: MOBILE_DIRECTORY,
      encoding: "utf8",
      env: { ...process.env, CONTRACT_SERVER_URL: SERVER_URL },
    },
  );

  expect(status, stderr).toBe(0);
});
