// The demo's bundled content, read from the repository.
import { readFile } from "node:fs/promises";
import { join } from "node:path";

export const DEMO_DIRECTORY = join(__dirname, "../../assets/demo");

export const nodeDemoContent = {
  readRecording: async () => JSON.parse(await readFile(join(DEMO_DIRECTORY, "recording.json"))),
  readFile: (sha256) => readFile(join(DEMO_DIRECTORY, "files", `${sha256}.bin`)),
};
