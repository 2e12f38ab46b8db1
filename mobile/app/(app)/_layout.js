// The screens of a signed-in account. On a tablet the rail stays beside all of them.
import { Stack } from "expo-router";

import { RailLayout } from "@/components/navigation/RailLayout";
import { useStackOptions } from "@/components/navigation/useStackOptions";
import { useNotificationTaps } from "@/hooks/useNotificationTaps";
import { SyncNotices } from "@/components/sync/SyncNotices";

export const unstable_settings = { anchor: "(tabs)" };

export default function AccountLayout() {
  useNotificationTaps();
  return (
    <RailLayout>
      <Stack screenOptions={useStackOptions()} />
      <SyncNotices />
    </RailLayout>
  );
}
