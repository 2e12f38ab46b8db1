// The auth guard. An account whose session expired keeps its screens and can also open sign-in.
import { Stack } from "expo-router";
import { useSelector } from "react-redux";

import { DemoLayout } from "@/components/demo/DemoLayout";
import { useStackOptions } from "@/components/navigation/useStackOptions";
import { NoticeHost } from "@/components/notices/NoticeHost";
import { NavigationTheme } from "@/components/root/NavigationTheme";
import { RecoveryScreen } from "@/components/root/RecoveryScreen";
import { selectAccount } from "@/store/account.store";

export const ErrorBoundary = RecoveryScreen;

export default function RootLayout() {
  const { status, needsSignIn } = useSelector(selectAccount);
  const isSignedIn = status === "signedIn";
  return (
    <NavigationTheme>
      <DemoLayout>
        <NoticeHost>
          <Stack screenOptions={useStackOptions()}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn || needsSignIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </NoticeHost>
      </DemoLayout>
    </NavigationTheme>
  );
}
