// The demo's bundled content, read from the repository.
import { readFile } from "node:fs/promises";
import { join } from "node:path";

// A function, because the soak test imports this file in plain Node, which has no __dirname.
export const getDemoDirectory = () => join(__dirname, "../../assets/demo");

export const nodeDemoContent = {
  readRecording: async () => JSON.parse(await readFile(join(getDemoDirectory(), "recording.json"))),
  readFile: (sha256) => readFile(join(getDemoDirectory(), "files", `${sha256}.bin`)),
};
