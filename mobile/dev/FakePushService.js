// A PushService whose notification tray is an array. Jest and the end-to-end tests drive it.
import { createEmitter } from "@/utils/emitter";

export class FakePushService {
  /** What the system's notification tray would show, oldest first. */
  notifications = [];
  pushToken = "fake-installation-id";
  openedSettingsCount = 0;

  #messages = createEmitter();
  #openSocket;
  #openListener = null;
  #pendingTarget;

  /**
   * @param {object} [options]
   * @param {Function} [options.openSocket] Connects `onReceive` to a server as well.
   * @param {object} [options.launchTarget] The target of the notification that launched the app.
   */
  constructor({ openSocket, launchTarget = null, isPermissionGranted = true } = {}) {
    this.#openSocket = openSocket;
    this.#pendingTarget = launchTarget;
    this.isPermissionGranted = isPermissionGranted;
  }

  async register() {
    return this.pushToken;
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async openSettings() {
    this.openedSettingsCount += 1;
  }

  onReceive(token, listener) {
    const unsubscribe = this.#messages.subscribe(listener);
    const closeSocket = this.#openSocket?.({ token, listener });
    return () => {
      unsubscribe();
      closeSocket?.();
    };
  }

  onOpen(listener) {
    this.#openListener = listener;
    this.#deliverPendingTarget();
    return () => {
      this.#openListener = null;
    };
  }

  async present(notification) {
    if (this.isPermissionGranted) {
      this.notifications.push(notification);
    }
  }

  async dismissAll() {
    this.notifications = [];
  }

  /** Simulates the server's message that `collections` changed, or any if it is omitted. */
  emitMessage(collections) {
    this.#messages.emit(collections);
  }

  /** Simulates a tap on a notification for `target`, such as `{ type: "bulletin", id }`. */
  emitTap(target) {
    this.#pendingTarget = target;
    this.#deliverPendingTarget();
  }

  #deliverPendingTarget() {
    if (this.#openListener && this.#pendingTarget) {
      const target = this.#pendingTarget;
      this.#pendingTarget = null;
      this.#openListener(target);
    }
  }
}
