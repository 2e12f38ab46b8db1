// The clean-up of a download job that keeps its files in a directory of its own.

/** Deletes each file in `directory` whose path is not that of one of `usedFiles`. */
export async function removeUnusedFiles(fileStore, directory, usedFiles) {
  const usedPaths = new Set(usedFiles.map(({ path }) => path));
  for (const { path } of await fileStore.list(directory)) {
    if (!usedPaths.has(path)) await fileStore.remove(path);
  }
}
