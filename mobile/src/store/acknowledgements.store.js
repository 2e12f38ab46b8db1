// Acknowledging a revision or a bulletin. Each of those carries its own `acknowledgement`.

import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const { useAcknowledgeMutation } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    acknowledge: build.mutation({ queryFn: createQueryFn(acknowledgeTarget) }),
  }),
});
