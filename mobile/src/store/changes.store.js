// What changed in each revision.
import { findChangePage, getChangedPageCounts, getChangeList } from "@/services/changes.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

const CHANGE_TAGS = ["Changes", "Library"];

export const { useFindChangePageMutation, useGetChangedPageCountsQuery, useGetChangeListQuery } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      findChangePage: build.mutation({ queryFn: createQueryFn(findChangePage) }),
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
