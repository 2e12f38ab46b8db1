// The fake server's push tokens. FakePushService stands in for the event socket.
import { respondWithNoContent } from "./responses";

export function installPush(server) {
  server.addRoute("PUT /push-token", ({ device, body }) => {
    device.pushToken = body.pushToken;
    return respondWithNoContent();
  });
}
