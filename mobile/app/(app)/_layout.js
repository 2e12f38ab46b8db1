// The screens of a signed-in account. On a tablet the rail stays beside all of them.
import { Stack } from "expo-router";

import { RailLayout } from "@/components/navigation/RailLayout";

export const unstable_settings = { anchor: "(tabs)" };

export default function AccountLayout() {
  return (
    <RailLayout>
      <Stack screenOptions={{ headerShown: false }} />
    </RailLayout>
  );
}
