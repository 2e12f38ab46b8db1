// Search results and page text for the search screen and the reader.
import {
  findMatchingPages,
  listUnsearchablePages,
  searchLibrary,
  searchRevision,
} from "@/services/search.service";
import { getPageText } from "@/services/searchIndex.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

// Every keystroke and every page scrolled past makes a cache entry, so they are dropped early.
const SHORT_LIVED = { providesTags: ["Library"], keepUnusedDataFor: 5 };

export const {
  useFindMatchingPagesQuery,
  useGetPageTextQuery,
  useLazyGetPageTextQuery,
  useListUnsearchablePagesQuery,
  useSearchLibraryQuery,
  useSearchRevisionInfiniteQuery,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPageText: build.query({ queryFn: createQueryFn(getPageText), ...SHORT_LIVED }),
    findMatchingPages: build.query({ queryFn: createQueryFn(findMatchingPages), ...SHORT_LIVED }),
    searchLibrary: build.query({ queryFn: createQueryFn(searchLibrary), ...SHORT_LIVED }),
    searchRevision: build.infiniteQuery({
      queryFn: createQueryFn((context, { queryArg, pageParam }) =>
        searchRevision(context, { ...queryArg, offset: pageParam }),
      ),
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (batch) => batch.nextOffset },
      ...SHORT_LIVED,
    }),
    listUnsearchablePages: build.query({
      queryFn: createQueryFn(listUnsearchablePages),
      ...SHORT_LIVED,
    }),
  }),
});
