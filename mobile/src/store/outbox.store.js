// The unsent items. The sync badge and the sign-out warning count this list.

import {
  discardOutboxItem,
  listOutboxItems,
  retryOutboxItem,
} from "@/services/sync/outboxItems.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const outboxApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listOutbox: build.query({ queryFn: createQueryFn(listOutboxItems), providesTags: ["Outbox"] }),
    retryOutboxItem: build.mutation({ queryFn: createQueryFn(retryOutboxItem) }),
    discardOutboxItem: build.mutation({ queryFn: createQueryFn(discardOutboxItem) }),
  }),
});

export const { useListOutboxQuery, useRetryOutboxItemMutation, useDiscardOutboxItemMutation } =
  outboxApi;
