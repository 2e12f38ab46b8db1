// Records an acknowledgement on the device, and confirms it by touch.
import * as Haptics from "expo-haptics";

import { reportFailure } from "@/components/notices/reportFailure";
import { Button } from "@/components/ui";
import { t } from "@/i18n";
import { useAcknowledgeMutation } from "@/store/acknowledgements.store";

/** The footer that holds the button shows `disabledReason`. */
export function AcknowledgeButton({ targetType, targetId, disabledReason }) {
  const [acknowledge, { isLoading }] = useAcknowledgeMutation();

  async function recordAcknowledgement() {
    const isSaved = await reportFailure(acknowledge({ targetType, targetId }));
    const { Success, Error } = Haptics.NotificationFeedbackType;
    await Haptics.notificationAsync(isSaved ? Success : Error);
  }

  return (
    <Button
      label={t("acknowledgements.acknowledge")}
      accessibilityHint={disabledReason}
      disabled={Boolean(disabledReason)}
      isLoading={isLoading}
      onPress={recordAcknowledgement}
    />
  );
}
