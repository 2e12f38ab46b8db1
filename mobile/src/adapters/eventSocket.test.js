import { createTestAdapters } from "@test/standIns/createTestAdapters";

import {
  HANDSHAKE_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
  openEventSocket,
} from "@/adapters/eventSocket";

let sockets;
let adapters;
let listener;
let closeEventSocket;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

const receiveMessage = (type, fields) =>
  sockets.at(-1).onmessage({ data: JSON.stringify({ type, ...fields }) });
const dropConnection = (code = 1006) => sockets.at(-1).onclose({ code });

function measureReconnectDelay() {
  const startTime = Date.now();
  dropConnection();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  listener = jest.fn();
  adapters = createTestAdapters({ serverUrl: "https://crew.example.com" });
  closeEventSocket = openEventSocket({ ...adapters, token: "secret", listener });
});

afterEach(() => {
  closeEventSocket();
  jest.restoreAllMocks();
});

test("the token travels in the first message and not in the URL", () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe("wss://crew.example.com/api/v1/events");
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test("a ready message calls the listener for every collection", () => {
  receiveMessage("ready");

  expect(listener.mock.calls).toEqual([[undefined]]);
});

test("a changed message calls the listener with its collections", () => {
  receiveMessage("changed", { collections: ["bulletins"] });

  expect(listener.mock.calls).toEqual([[["bulletins"]]]);
});

test("the reconnect delay doubles up to one minute", () => {
  const delays = Array.from({ length: 8 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, 32000, 60000, 60000]);
});

test("a message resets the reconnect delay", () => {
  measureReconnectDelay();
  receiveMessage("ready");

  expect(measureReconnectDelay()).toBe(1000);
});

test("a socket that the server never answers is replaced", () => {
  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS + 1000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("an answered socket stays open", () => {
  receiveMessage("ready");
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test.each([4401, 4403])("close code %d calls the listener and stops reconnecting", (code) => {
  dropConnection(code);
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test("no connection is attempted until the network returns", () => {
  adapters.network.setOnline(false);
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);
  expect(sockets).toHaveLength(1);

  adapters.network.setOnline(true);
  expect(sockets).toHaveLength(2);
});

test("entering the foreground replaces the socket", () => {
  adapters.appState.enterForeground();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("a closed event socket never reconnects", () => {
  closeEventSocket();
  adapters.appState.enterForeground();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});
