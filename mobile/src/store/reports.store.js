// Safety reports: drafts, photos, the conflict choice and replies.

import { acceptServerVersion, keepLocalVersion } from "@/services/reports/conflicts.service";
import {
  createReportId,
  deleteDraft,
  openDraft,
  saveDraft,
  submitDraft,
} from "@/services/reports/drafts.service";
import { pickPhotos, removePhoto, requestPhotoDownload } from "@/services/reports/photos.service";
import {
  discardReply,
  getReplyDraft,
  getReport,
  listReports,
  markUpdatesSeen,
  saveReplyDraft,
  sendReply,
} from "@/services/reports/reports.service";
import { createLoggedThunk } from "@/store/createLoggedThunk";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

function pickPhotosWithAdapter(argument, api) {
  const { photoPicker } = api.extra.adapters;
  return createQueryFn(pickPhotos)({ ...argument, photoPicker }, api);
}

export const {
  useListReportsQuery,
  useGetReportQuery,
  useOpenDraftQuery,
  useGetReplyDraftQuery,
  useCreateReportIdMutation,
  useSaveDraftMutation,
  useSubmitDraftMutation,
  useDeleteDraftMutation,
  usePickPhotosMutation,
  useRemovePhotoMutation,
  useRequestPhotoDownloadMutation,
  useKeepLocalVersionMutation,
  useAcceptServerVersionMutation,
  useMarkUpdatesSeenMutation,
  useSaveReplyDraftMutation,
  useSendReplyMutation,
  useDiscardReplyMutation,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listReports: build.query({ queryFn: createQueryFn(listReports), providesTags: ["Reports"] }),
    getReport: build.query({ queryFn: createQueryFn(getReport), providesTags: ["Reports"] }),
    // An editor must start from the stored text, never from a cached copy of it. Each passes an
    // `editorId` of its own, and these two queries are read once and not refetched.
    openDraft: build.query({ queryFn: createQueryFn(openDraft), keepUnusedDataFor: 0 }),
    getReplyDraft: build.query({ queryFn: createQueryFn(getReplyDraft), keepUnusedDataFor: 0 }),
    createReportId: build.mutation({ queryFn: createQueryFn(createReportId) }),
    saveDraft: build.mutation({ queryFn: createQueryFn(saveDraft) }),
    submitDraft: build.mutation({ queryFn: createQueryFn(submitDraft) }),
    deleteDraft: build.mutation({ queryFn: createQueryFn(deleteDraft) }),
    pickPhotos: build.mutation({ queryFn: pickPhotosWithAdapter }),
    removePhoto: build.mutation({ queryFn: createQueryFn(removePhoto) }),
    requestPhotoDownload: build.mutation({ queryFn: createQueryFn(requestPhotoDownload) }),
    keepLocalVersion: build.mutation({ queryFn: createQueryFn(keepLocalVersion) }),
    acceptServerVersion: build.mutation({ queryFn: createQueryFn(acceptServerVersion) }),
    markUpdatesSeen: build.mutation({ queryFn: createQueryFn(markUpdatesSeen) }),
    saveReplyDraft: build.mutation({ queryFn: createQueryFn(saveReplyDraft) }),
    sendReply: build.mutation({ queryFn: createQueryFn(sendReply) }),
    discardReply: build.mutation({ queryFn: createQueryFn(discardReply) }),
  }),
});

export const openCameraSettings = createLoggedThunk("reports/openCameraSettings", (_, { extra }) =>
  extra.adapters.photoPicker.openSettings(),
);

/** Returns the address of the server's page for writing drafts, without its scheme. */
export const getDesktopDraftsAddress = () => (_dispatch, _getState, extra) =>
  `${extra.adapters.serverUrl.replace(/^https?:\/\//, "")}/drafts`;
