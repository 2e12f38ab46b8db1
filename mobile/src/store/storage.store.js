// Storage use, "Download all" and the readiness check.

import {
  downloadAllContent,
  getStorageUsage,
  listAssignedDownloads,
  runReadinessCheck,
  verifyFileSizes,
} from "@/services/storage.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const {
  useGetStorageUsageQuery,
  useListAssignedDownloadsQuery,
  useDownloadAllMutation,
  useVerifyFileSizesMutation,
  useRunReadinessCheckMutation,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getStorageUsage: build.query({
      queryFn: createQueryFn(getStorageUsage),
      providesTags: ["Library", "Training", "StorageUsage"],
      // Listing thousands of files is too slow to repeat for a screen that has closed.
      keepUnusedDataFor: 0,
    }),
    listAssignedDownloads: build.query({
      queryFn: createQueryFn(listAssignedDownloads),
      providesTags: ["Library", "Training"],
    }),
    downloadAll: build.mutation({ queryFn: createQueryFn(downloadAllContent) }),
    verifyFileSizes: build.mutation({ queryFn: createQueryFn(verifyFileSizes) }),
    runReadinessCheck: build.mutation({ queryFn: createQueryFn(runReadinessCheck) }),
  }),
});
