// Courses as the API sends them, and the bytes of their media.
import { randomBytes, randomUUID } from "node:crypto";

import { calculateSha256 } from "./revisionContent";

/** The server's parts are 4 MB. Small ones give a test several without large files. */
const PART_BYTE_COUNT = 1000;

const partsBySha256 = new Map();

export const getMediaParts = (sha256) => partsBySha256.get(sha256);

function createMedia({ contentType = "image/png", byteCount = 600 } = {}) {
  const bytes = randomBytes(byteCount);
  const parts = Array.from({ length: Math.ceil(byteCount / PART_BYTE_COUNT) }, (_, index) =>
    bytes.subarray(index * PART_BYTE_COUNT, (index + 1) * PART_BYTE_COUNT),
  );
  const sha256 = calculateSha256(bytes);
  partsBySha256.set(sha256, parts);
  return {
    sha256,
    byteCount,
    contentType,
    width: 1600,
    height: 900,
    durationSeconds: contentType === "video/mp4" ? 12 : null,
    parts: parts.map((part) => ({ sha256: calculateSha256(part), byteCount: part.length })),
  };
}

export function createQuestion(prompt) {
  const options = ["Incorrect A", "Correct answer", "Incorrect B"];
  return { prompt, options, correctIndex: 1, explanation: `Explanation of ${prompt}` };
}

const CONTENT_FACTORIES = {
  text: () => ({ html: "<p>Frost reduces lift.</p>" }),
  image: () => ({ media: createMedia(), caption: "Wing section" }),
  gallery: () => ({
    images: ["Rime ice", "Clear ice"].map((caption) => ({ media: createMedia(), caption })),
  }),
  video: () => ({
    media: createMedia({ contentType: "video/mp4", byteCount: 2500 }),
    url: null,
    caption: "Spray pattern",
  }),
  check: () => createQuestion("Is frost a contaminant?"),
};

export function createSlide(kind, { title = "", content = CONTENT_FACTORIES[kind]() } = {}) {
  return { id: randomUUID(), kind, title, content };
}

export function createLesson(title, slides = [createSlide("text")]) {
  return { id: randomUUID(), title, slides };
}

export function createQuiz({ poolSize = 10, drawCount = 5, passMark = 80 } = {}) {
  const questionPool = Array.from({ length: poolSize }, (_, index) => ({
    id: randomUUID(),
    ...createQuestion(`Prompt ${index + 1}`),
  }));
  return { questionPool, drawCount, passMark };
}
