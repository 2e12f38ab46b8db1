// The push token of this device.

/** @param {import("@/api/client").ApiClient} api */
export function putPushToken(api, pushToken) {
  return api.request({
    method: "put",
    url: "/push-token",
    data: { pushToken },
    expectedFields: [],
  });
}
