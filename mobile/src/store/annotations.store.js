// Highlights, notes and binder tabs for the reader and the Notebook.
import {
  countEntriesToReview,
  createAnnotation,
  listAnnotations,
  listNotebook,
  updateNote,
} from "@/services/annotations/annotations.service";
import {
  confirmItem,
  moveItem,
  removeItem,
  restoreItem,
} from "@/services/annotations/items.service";
import { createTab, listTabs, reorderTabs, updateTab } from "@/services/annotations/tabs.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

export const {
  useConfirmItemMutation,
  useCountEntriesToReviewQuery,
  useCreateAnnotationMutation,
  useCreateTabMutation,
  useListAnnotationsQuery,
  useListNotebookQuery,
  useListTabsQuery,
  useMoveItemMutation,
  useRemoveItemMutation,
  useReorderTabsMutation,
  useRestoreItemMutation,
  useUpdateNoteMutation,
  useUpdateTabMutation,
} = serviceApi.injectEndpoints({
  endpoints(build) {
    const buildQuery = (service) =>
      build.query({ queryFn: createQueryFn(service), providesTags: ["Annotations", "Library"] });
    const buildMutation = (service) => build.mutation({ queryFn: createQueryFn(service) });
    return {
      countEntriesToReview: buildQuery(countEntriesToReview),
      listAnnotations: buildQuery(listAnnotations),
      listNotebook: buildQuery(listNotebook),
      listTabs: buildQuery(listTabs),
      confirmItem: buildMutation(confirmItem),
      createAnnotation: buildMutation(createAnnotation),
      createTab: buildMutation(createTab),
      moveItem: buildMutation(moveItem),
      removeItem: buildMutation(removeItem),
      reorderTabs: buildMutation(reorderTabs),
      restoreItem: buildMutation(restoreItem),
      updateNote: buildMutation(updateNote),
      updateTab: buildMutation(updateTab),
    };
  },
});
