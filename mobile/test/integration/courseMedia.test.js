import { RESERVED_BYTE_COUNT } from "@/services/download/transfer.service";
import { listCourses } from "@/services/training/courses.service";
import {
  getMediaPath,
  getMediaUris,
  repairCourseMedia,
  requestCourseDownload,
} from "@/services/training/media.service";
import { updateSettings } from "@/store/settings.store";
import { createLesson, createSlide } from "@test/factories/courses";
import { createTestDevice } from "@test/testDevice";

/** Returns a signed-out device, and a course with an image and a video of three parts. */
async function publishMediaCourse() {
  const device = await createTestDevice();
  const lessons = [createLesson("Fluids", [createSlide("image"), createSlide("video")])];
  const course = device.server.publishCourse({ lessons });
  const [image, video] = course.media;
  return { device, server: device.server, course, image, video };
}

const getCourse = async (device) => (await device.call(listCourses))[0];
const getFileStore = (device) => device.getContext().files.durable;
const listStoredPaths = async (device) =>
  (await getFileStore(device).list("media")).map(({ path }) => path).sort();

test("a video's parts are joined into one .mp4 file with its hash", async () => {
  const { device, video } = await publishMediaCourse();

  await device.signIn();

  expect(await getFileStore(device).getSha256(`media/${video.sha256}.mp4`)).toBe(video.sha256);
});

test("no part remains after a download", async () => {
  const { device, course } = await publishMediaCourse();

  await device.signIn();

  expect(await listStoredPaths(device)).toEqual(course.media.map(getMediaPath).sort());
});

test("an interrupted download fetches only the missing part again", async () => {
  const { device, server } = await publishMediaCourse();
  server.dropRequest(/part=2/);
  await device.signIn();
  expect(await getCourse(device)).toMatchObject({ downloadError: "network" });
  server.clearFaults();

  await device.relaunch();

  expect((await getCourse(device)).downloadState).toBe("ready");
  expect(server.listRequests(/part=1/)).toHaveLength(1);
});

test("a truncated part yields no video", async () => {
  const { device, server, course, video } = await publishMediaCourse();
  server.truncateResponse(/part=1/);

  await device.signIn();

  expect((await getCourse(device)).downloadError).toBe("corrupt");
  expect(await device.call(getMediaUris, course.id)).not.toHaveProperty(video.sha256);
});

test("a full disk reports the bytes for the files and for joining the largest", async () => {
  const { device, image, video } = await publishMediaCourse();
  device.adapters.files.setCapacity(RESERVED_BYTE_COUNT);

  await device.signIn();

  expect(await getCourse(device)).toMatchObject({
    downloadError: "storage_full",
    requiredByteCount: image.byteCount + 2 * video.byteCount,
  });
});

test("a file that is missing at launch is downloaded again", async () => {
  const { device, video } = await publishMediaCourse();
  await device.signIn();
  await getFileStore(device).remove(getMediaPath(video));

  await device.relaunch();

  expect(await listStoredPaths(device)).toContain(getMediaPath(video));
});

test("repairCourseMedia replaces a video whose last part is damaged", async () => {
  const { device, video } = await publishMediaCourse();
  await device.signIn();
  const bytes = await getFileStore(device).readBytes(getMediaPath(video));
  bytes[bytes.length - 1] ^= 1;
  await getFileStore(device).writeBytes(getMediaPath(video), bytes);

  await device.call(repairCourseMedia);
  await device.waitForSync();

  expect(await getFileStore(device).getSha256(getMediaPath(video))).toBe(video.sha256);
});

test("repairCourseMedia replaces an image of the right size and the wrong hash", async () => {
  const { device, image } = await publishMediaCourse();
  await device.signIn();
  await getFileStore(device).writeBytes(getMediaPath(image), new Uint8Array(image.byteCount));

  await device.call(repairCourseMedia);
  await device.waitForSync();

  expect(await getFileStore(device).getSha256(getMediaPath(image))).toBe(image.sha256);
});

test("a new edition downloads its new file, keeps the shared one and deletes the old", async () => {
  const { device, server, course, image } = await publishMediaCourse();
  await device.signIn();
  const slides = [course.lessons[0].slides[0], createSlide("image")];

  const edition = server.publishCourse({ ...course, lessons: [createLesson("Fluids", slides)] });
  await device.sync();

  expect(await listStoredPaths(device)).toEqual(edition.media.map(getMediaPath).sort());
  expect(server.listRequests(new RegExp(image.sha256))).toHaveLength(1);
});

describe("on mobile data with Wi-Fi only set", () => {
  async function signInOnMobileData() {
    const { device, course } = await publishMediaCourse();
    await device.store.dispatch(updateSettings({ isWifiOnly: true }));
    device.adapters.network.setCellular(true);
    await device.signIn();
    return { device, course };
  }

  test("media is not downloaded automatically", async () => {
    const { device } = await signInOnMobileData();

    expect(await listStoredPaths(device)).toEqual([]);
  });

  test("requestCourseDownload downloads it", async () => {
    const { device, course } = await signInOnMobileData();

    await device.call(requestCourseDownload, course.id);
    await device.waitForSync();

    expect((await getCourse(device)).downloadState).toBe("ready");
  });
});

test("a withdrawn course's files are deleted", async () => {
  const { device, server, course } = await publishMediaCourse();
  await device.signIn();

  server.withdrawCourse(course);
  await device.sync();

  expect(await listStoredPaths(device)).toEqual([]);
});
