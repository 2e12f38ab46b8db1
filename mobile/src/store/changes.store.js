// What changed in each revision.
import { getChangedPageCounts, getChangeList } from "@/services/changes.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

const CHANGE_TAGS = ["Changes", "Library"];

export const { useGetChangedPageCountsQuery, useGetChangeListQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getChangeList: build.query({
      queryFn: createQueryFn(getChangeList),
      providesTags: CHANGE_TAGS,
    }),
    getChangedPageCounts: build.query({
      queryFn: createQueryFn(getChangedPageCounts),
      providesTags: CHANGE_TAGS,
    }),
  }),
});
