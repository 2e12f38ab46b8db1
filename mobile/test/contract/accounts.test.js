import { getAssignments, postLogout, putDeviceStatus } from "@/api/account.api";

import { openContractServer } from "./contractServer";

const STRING = expect.any(String);

let server;

beforeEach(async () => {
  server = await openContractServer();
});

test("POST /auth/login returns a token and the profile", async () => {
  expect(await server.requestLogin("captain")).toMatchObject({
    token: STRING,
    user: { id: STRING, orgId: STRING, name: STRING, crewRole: "captain", status: "active" },
    organization: { id: STRING, name: STRING, code: STRING, dutyPhone: STRING },
    assignments: {
      documentIds: expect.any(Array),
      bulletinIds: expect.any(Array),
      courseIds: expect.any(Array),
      newsletterIds: expect.any(Array),
    },
  });
});

test("POST /auth/login ignores the username's case and outer spaces", async () => {
  const { username } = server.getCredentials("captain");

  const { user } = await server.requestLogin("captain", {
    username: ` ${username.toUpperCase()} `,
  });

  expect(user.username).toBe(username);
});

test.each([
  ["cabin", { password: "wrong" }, 401, "invalid_credentials"],
  ["cabin", { organizationCode: "UNKNOWN" }, 401, "invalid_credentials"],
  ["disabled", { password: "wrong" }, 401, "invalid_credentials"],
  ["disabled", {}, 403, "disabled"],
])("POST /auth/login as %s with %j answers %i %s", async (account, overrides, status, code) => {
  await expect(server.requestLogin(account, overrides)).rejects.toMatchObject({ status, code });
});

test("GET /assignments returns the profile of the sign-in", async () => {
  const { token, user, organization } = await server.requestLogin("captain");

  expect(await getAssignments(server.createClient(token))).toEqual({ user, organization });
});

test.each([undefined, "unknown"])("a request with token %s answers 401", async (token) => {
  await expect(getAssignments(server.createClient(token))).rejects.toMatchObject({
    status: 401,
    code: "not_authenticated",
  });
});

test("POST /auth/logout revokes only the calling device's token", async () => {
  const [phone, tablet] = [await server.signIn(), await server.signIn()];

  await postLogout(phone);

  await expect(getAssignments(phone)).rejects.toMatchObject({ status: 401 });
  await expect(getAssignments(tablet)).resolves.toHaveProperty("user");
});

test("PUT /device-status answers 204", async () => {
  const api = await server.signIn();

  await expect(putDeviceStatus(api, { revisionIds: [] })).resolves.toBe("");
});
