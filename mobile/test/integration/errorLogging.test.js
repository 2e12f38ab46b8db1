import { ServiceError } from "@/services/serviceError";
import { libraryApi } from "@/store/library.store";
import { openNotificationSettings } from "@/store/notifications.store";
import { logError } from "@/utils/logError";
import { createJpegBytes } from "@test/standIns/FakePhotoPicker";
import { createSignedInDevice } from "@test/testDevice";

// Like every error of an Expo module, it has a code.
const NATIVE_ERROR = Object.assign(new Error("I/O error"), { code: "ERR_INTERNAL_SQLITE_ERROR" });

let device;

beforeEach(async () => {
  jest.spyOn(console, "error").mockImplementation();
  device = await createSignedInDevice();
});

afterEach(() => jest.restoreAllMocks());

const listLoggedOperations = () =>
  device.adapters.crashReporter.reports.map(({ operation }) => operation);

function runFailingQuery(error) {
  jest.spyOn(device.getContext().database, "transaction").mockRejectedValueOnce(error);
  return device.store.dispatch(libraryApi.endpoints.getLibrary.initiate());
}

test("a native module's error in a query is logged", async () => {
  const { error } = await runFailingQuery(NATIVE_ERROR);

  expect(error.code).toBe("internal_error");
  expect(listLoggedOperations()).toEqual(["getLibrary"]);
});

test("a service's refusal keeps its code and is not logged", async () => {
  const { error } = await runFailingQuery(new ServiceError("not_found", "no such document"));

  expect(error.code).toBe("not_found");
  expect(listLoggedOperations()).toEqual([]);
});

test("a native module's error in a photo download is logged", async () => {
  const { id } = device.server.saveDesktopDraft({ narrative: "Desktop" });
  device.server.addDesktopPhoto(id, createJpegBytes());
  jest.spyOn(device.getContext().files.durable, "move").mockRejectedValueOnce(NATIVE_ERROR);

  await device.sync();

  expect(listLoggedOperations()).toEqual(["downloadMissingPhotos"]);
});

test("an error in a thunk is logged", async () => {
  jest.spyOn(device.adapters.push, "openSettings").mockRejectedValue(NATIVE_ERROR);

  await device.store.dispatch(openNotificationSettings());

  expect(listLoggedOperations()).toEqual(["notifications/openSettings"]);
});

test("crash reporting runs only while an account is signed in", async () => {
  logError("signedIn", new Error());
  await device.signOut();
  logError("signedOut", new Error());

  expect(listLoggedOperations()).toEqual(["signedIn"]);
});
