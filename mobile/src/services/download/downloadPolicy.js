// Decides what may download on mobile data. The "Wi-Fi only" setting defers automatic downloads; a
// revision, course or photo that the user asked for downloads on any connection.

/** @param {{isWifiRequired: () => Promise<boolean>}} options */
export function createDownloadPolicy({ isWifiRequired }) {
  const requestedIds = new Set();
  return {
    /** Permits these revision ids, course ids or photo keys until the app ends. */
    permit: (ids) => ids.forEach((id) => requestedIds.add(id)),
    isPermitted: async (id) => requestedIds.has(id) || !(await isWifiRequired()),
  };
}
