// The unsent items. The sync badge counts the outbox; the sign-out warning also counts replies
// that are not in it.

import { countUnsentItems } from "@/services/session/unsentItems.service";
import {
  discardOutboxItem,
  listOutboxItems,
  retryOutboxItem,
} from "@/services/sync/outboxItems.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const outboxApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listOutbox: build.query({ queryFn: createQueryFn(listOutboxItems), providesTags: ["Outbox"] }),
    countUnsentItems: build.query({
      queryFn: createQueryFn(countUnsentItems),
      providesTags: ["Outbox", "Reports"],
    }),
    retryOutboxItem: build.mutation({ queryFn: createQueryFn(retryOutboxItem) }),
    discardOutboxItem: build.mutation({ queryFn: createQueryFn(discardOutboxItem) }),
  }),
});

export const {
  useListOutboxQuery,
  useCountUnsentItemsQuery,
  useRetryOutboxItemMutation,
  useDiscardOutboxItemMutation,
} = outboxApi;
