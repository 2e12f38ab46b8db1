// The failures of the files adapter that a service can act on.

export const FILE_ERROR = Object.freeze({
  ABORTED: "aborted",
  STORAGE_FULL: "storage_full",
  TIMEOUT: "timeout",
  UNREACHABLE: "unreachable",
});

export class FileError extends Error {
  /** @param {string} code A value of FILE_ERROR. */
  constructor(code, message, options) {
    super(message, options);
    this.name = "FileError";
    this.code = code;
  }
}
