// Page images for the reader.
import { getPageImageUri } from "@/services/pageImage.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const { useGetPageImageUriQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    // The system can purge the cache at any time, so a URI lasts only while its page is mounted.
    getPageImageUri: build.query({ queryFn: createQueryFn(getPageImageUri), keepUnusedDataFor: 0 }),
  }),
});
