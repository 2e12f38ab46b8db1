import { putPushToken } from "@/api/push.api";

import { openContractServer } from "./contractServer";

test("PUT /push-token answers 204", async () => {
  const api = await (await openContractServer()).signIn();

  await expect(putPushToken(api, "installation-id")).resolves.toBe("");
});
