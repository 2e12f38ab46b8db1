// The fake server's accounts: sign-in, one token a device, and the profile.
import { randomUUID } from "node:crypto";

import { respondWithError, respondWithJson, respondWithNoContent } from "./responses";

const PASSWORD = "fake-server-password";

const normalizeName = (name) => String(name).trim().toLowerCase();

export function installAccounts(server) {
  const organization = {
    id: randomUUID(),
    name: "Meridian Air",
    code: "MERIDIAN",
    dutyPhone: "+1 555 0100",
  };
  const users = [];
  const deviceByToken = new Map();

  function createUser(fields) {
    const defaults = { id: randomUUID(), orgId: organization.id, status: "active" };
    const user = { ...defaults, name: "Sam Okafor", crewRole: "first_officer", ...fields };
    users.push(user);
    return user;
  }

  function describeProfile(user) {
    const documentIds = server.listDocuments(user).map((document) => document.id);
    const bulletinIds = server.listBulletins().map((bulletin) => bulletin.id);
    const courseIds = server.listCourses().map((course) => course.id);
    const newsletterIds = server.listNewsletters().map((newsletter) => newsletter.id);
    const assignments = { documentIds, bulletinIds, courseIds, newsletterIds };
    return { user, organization, assignments };
  }

  function handleLogin({ body }) {
    const user = users.find(({ username }) => username === normalizeName(body.username));
    const isOrganization =
      normalizeName(body.organizationCode) === normalizeName(organization.code);
    if (!user || !isOrganization || body.password !== PASSWORD) {
      return respondWithError(401, "invalid_credentials");
    }
    if (user.status === "disabled") return respondWithError(403, "disabled");
    const token = randomUUID();
    deviceByToken.set(token, { token, user, isRevoked: false });
    return respondWithJson({ token, ...describeProfile(user) });
  }

  /** Returns `{ user, device }`, or `{ refusal }` with the response. */
  function authenticate(request) {
    const device = deviceByToken.get(request.headers.authorization?.replace(/^Bearer /, ""));
    if (!device) return { refusal: respondWithError(401, "not_authenticated") };
    if (device.isRevoked) return { refusal: respondWithError(403, "device_revoked") };
    if (device.isExpired) return { refusal: respondWithError(401, "not_authenticated") };
    if (device.user.status === "disabled") return { refusal: respondWithError(403, "disabled") };
    return { user: device.user, device };
  }

  server.addRoute("POST /auth/login", handleLogin, { isPublic: true });
  server.addRoute("POST /auth/logout", ({ device }) => {
    deviceByToken.delete(device.token);
    return respondWithNoContent();
  });
  server.addRoute("PUT /device-status", ({ device, body }) => {
    device.revisionIds = body.revisionIds;
    return respondWithNoContent();
  });
  server.addRoute("GET /assignments", ({ user, query }) =>
    respondWithJson(query.omitIds ? { user, organization } : describeProfile(user)),
  );

  const defaultUser = createUser({ name: "Alex Moreno", username: "amoreno", crewRole: "captain" });

  return {
    organization,
    /** The account that tests sign in to by default. Set its `status` to disable it. */
    user: defaultUser,
    createUser,
    authenticate,
    getCredentials: (user = defaultUser) => ({
      organizationCode: organization.code,
      username: user.username,
      password: PASSWORD,
    }),
    listDevices: () => [...deviceByToken.values()],
    /** Every signed-in device gets 401 from now on. */
    deleteTokens: () => deviceByToken.clear(),
    /** As after a new password: every signed-in device gets 401, and can still be revoked. */
    expireTokens: () => deviceByToken.forEach((device) => (device.isExpired = true)),
    /** Every signed-in device gets 403 "device_revoked" from now on. */
    revokeDevices: () => deviceByToken.forEach((device) => (device.isRevoked = true)),
  };
}
