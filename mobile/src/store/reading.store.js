// What the reader opens, and the last page viewed.

import { reportUnreadablePage } from "@/services/download/revisionStorage.service";
import { openDocument, retainOpenRevision, saveLastPage } from "@/services/reading.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const readingApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    openDocument: build.query({
      queryFn: createQueryFn(openDocument),
      // An open revision is never swapped, so only a reader that waits for a download refetches.
      providesTags: (content) => (content ? [] : ["Library"]),
      keepUnusedDataFor: 0,
      async onCacheEntryAdded({ revisionId }, { extra, cacheEntryRemoved, getCacheEntry }) {
        const context = extra.sessionManager.getContext();
        if (!context) return;
        // A pane that reopens its superseded revision must hold it while it loads, too.
        const getRevisionId = () => revisionId ?? getCacheEntry().data?.revision.id;
        const release = retainOpenRevision(context, getRevisionId);
        await cacheEntryRemoved;
        release();
      },
    }),
    saveLastPage: build.mutation({ queryFn: createQueryFn(saveLastPage) }),
    reportUnreadablePage: build.mutation({ queryFn: createQueryFn(reportUnreadablePage) }),
  }),
});

export const { useOpenDocumentQuery, useSaveLastPageMutation, useReportUnreadablePageMutation } =
  readingApi;
