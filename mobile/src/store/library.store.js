// The assigned documents and their download states.

import {
  getLibraryDocument,
  listLibrary,
  removeDocumentFiles,
  requestDocumentDownload,
} from "@/services/library.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

const DOCUMENT_TAGS = ["Library", "ReadingPosition"];

export const libraryApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getLibrary: build.query({ queryFn: createQueryFn(listLibrary), providesTags: DOCUMENT_TAGS }),
    getDocument: build.query({
      queryFn: createQueryFn(getLibraryDocument),
      providesTags: DOCUMENT_TAGS,
    }),
    downloadDocument: build.mutation({ queryFn: createQueryFn(requestDocumentDownload) }),
    removeDocument: build.mutation({ queryFn: createQueryFn(removeDocumentFiles) }),
  }),
});

export const {
  useGetLibraryQuery,
  useGetDocumentQuery,
  useDownloadDocumentMutation,
  useRemoveDocumentMutation,
} = libraryApi;
