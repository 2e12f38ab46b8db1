// Sign-in, for a new device and for an account whose token has ended.
import { useSelector } from "react-redux";

import { SignInForm } from "@/components/account/SignInForm";
import { SignInLayout } from "@/components/account/SignInLayout";
import { TryDemoButton } from "@/components/demo/TryDemoButton";
import { Button } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";

export default function SignInScreen() {
  const { needsSignIn } = useSelector(selectAccount);
  const goBack = useGoBack();
  return (
    <SignInLayout>
      <SignInForm />
      {needsSignIn ? (
        <Button variant="secondary" label={t("account.notNow")} onPress={goBack} />
      ) : (
        <TryDemoButton />
      )}
    </SignInLayout>
  );
}
