// Bulletins, with the user's read state and checklist ticks.

import { listBulletins, markBulletinRead, setChecklistItem } from "@/services/bulletins.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const { useListBulletinsQuery, useMarkBulletinReadMutation, useSetChecklistItemMutation } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      listBulletins: build.query({
        queryFn: createQueryFn(listBulletins),
        providesTags: ["Bulletins"],
      }),
      markBulletinRead: build.mutation({ queryFn: createQueryFn(markBulletinRead) }),
      setChecklistItem: build.mutation({ queryFn: createQueryFn(setChecklistItem) }),
    }),
  });
