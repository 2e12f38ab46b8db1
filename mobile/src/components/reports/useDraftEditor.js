// The state and actions of an open draft. The form owns the text: nothing stored is written back
// into it while it is open.
import * as Haptics from "expo-haptics";
import { useIsFocused, useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { hideMessage } from "react-native-flash-message";

import { reportFailure } from "@/components/notices/reportFailure";
import { showNotice } from "@/components/notices/showNotice";
import { useAutosave } from "@/hooks/useAutosave";
import { useGoBack } from "@/hooks/useGoBack";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import {
  useDeleteDraftMutation,
  useGetReportQuery,
  usePickPhotosMutation,
  useSaveDraftMutation,
  useSubmitDraftMutation,
} from "@/store/reports.store";
import { listChangedFields } from "@/utils/reports/content";
import { validateReport } from "@/utils/reports/validation";

const RECEIVED_STATUSES = ["submitted", "under_review", "closed"];

export function useDraftEditor(draft) {
  const { reportId } = draft;
  const router = useRouter();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const { data: report, isFetching } = useGetReportQuery(reportId);
  const [saveDraft] = useSaveDraftMutation();
  const [submitDraft, { isLoading: isSubmitting }] = useSubmitDraftMutation();
  const [deleteDraft] = useDeleteDraftMutation();
  const [pickPhotos, photoRequest] = usePickPhotosMutation();
  const form = useForm({ defaultValues: draft.content });
  const content = useWatch({ control: form.control });
  const autosave = useAutosave(content, () => saveDraft({ ...draft, content }));
  const [manuallySavedContent, setManuallySavedContent] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // A conflict opens the choice after "Save draft". While the user types it only shows a banner,
  // so that a tap meant for the keyboard cannot choose a version.
  const isAtRest =
    manuallySavedContent && listChangedFields(manuallySavedContent, content).length === 0;
  // Unsaved text keeps the form open, and its save raises the conflict choice.
  const isSubmittedElsewhere =
    RECEIVED_STATUSES.includes(report?.status) && !autosave.hasUnsavedChanges;
  const opensDetail =
    ((isSubmitted || isSubmittedElsewhere) && !isFetching) || Boolean(report?.conflict && isAtRest);
  useEffect(() => {
    // `replace` acts on the top screen, which a notification may have opened over the form.
    if (!opensDetail || !isFocused) return;
    // "Draft saved" would contradict the conflict choice.
    hideMessage();
    router.replace(`/reports/${reportId}`);
  }, [opensDetail, isFocused, router, reportId]);

  async function save() {
    Keyboard.dismiss();
    if (!(await autosave.saveNow())) return;
    setManuallySavedContent({ ...content });
    if (!report?.conflict) showNotice(t("reports.form.saved"));
  }

  async function submit() {
    Keyboard.dismiss();
    if (await autosave.stopAfter(() => reportFailure(submitDraft({ ...draft, content })))) {
      setIsSubmitted(true);
      await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    }
  }

  // A photo needs a stored draft, and Android may end the app while the camera is open.
  async function addPhotos(source) {
    if (await autosave.saveNow()) await pickPhotos({ reportId, source });
  }

  async function remove() {
    if (await autosave.stopAfter(() => reportFailure(deleteDraft(draft)))) goBack();
  }

  const errors = validateReport(content, useNow());
  return {
    form,
    content,
    errors,
    report,
    autosave,
    photoRequest,
    isSubmitting,
    save,
    submit,
    addPhotos,
    remove,
  };
}
