// Newsletters, with the user's read state.

import { listNewsletters, markNewsletterRead } from "@/services/newsletters.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const { useListNewslettersQuery, useMarkNewsletterReadMutation } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      listNewsletters: build.query({
        queryFn: createQueryFn(listNewsletters),
        providesTags: ["Newsletters"],
      }),
      markNewsletterRead: build.mutation({ queryFn: createQueryFn(markNewsletterRead) }),
    }),
  });
