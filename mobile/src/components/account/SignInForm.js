// The credentials form. After an expired session it starts with the account's own names.
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { SignInError, SignOutReason } from "@/components/account/SignInMessage";
import { openLink } from "@/components/notices/openLink";
import { Button, Card, FormTextField, IconButton } from "@/components/ui";
import { t } from "@/i18n";
import { getPasswordResetUrl, selectAccount, signIn } from "@/store/account.store";
import { radii, spacing } from "@/theme";

function requireText(messageKey) {
  return { validate: (value) => value.trim() !== "" || t(messageKey) };
}

export function SignInForm() {
  const dispatch = useDispatch();
  const { user, organization, needsSignIn } = useSelector(selectAccount);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [signInError, setSignInError] = useState(null);
  const { control, getValues, handleSubmit, setFocus, formState } = useForm({
    defaultValues: {
      organizationCode: needsSignIn ? organization.code : "",
      username: needsSignIn ? user.username : "",
      password: "",
    },
  });

  const submitCredentials = handleSubmit(async (credentials) => {
    setSignInError(null);
    await dispatch(signIn(credentials)).unwrap().catch(setSignInError);
  });

  function openPasswordReset() {
    openLink(dispatch(getPasswordResetUrl(getValues("organizationCode"))));
  }

  return (
    <Card style={styles.card}>
      <SignOutReason />
      <FormTextField
        control={control}
        name="organizationCode"
        rules={requireText("account.organizationCodeRequired")}
        label={t("account.organizationCode")}
        placeholder={t("account.organizationCodePlaceholder")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("username")}
      />
      <FormTextField
        control={control}
        name="username"
        rules={requireText("account.usernameRequired")}
        label={t("account.username")}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        control={control}
        name="password"
        rules={{ required: t("account.passwordRequired") }}
        label={t("account.password")}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
        trailing={
          <IconButton
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            size={22}
            label={t(isPasswordVisible ? "account.hidePassword" : "account.showPassword")}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {/* Beside the button, because the top of the form can be scrolled out of view. */}
      {signInError && <SignInError error={signInError} />}
      <Button
        label={t("account.signIn")}
        isLoading={formState.isSubmitting}
        onPress={submitCredentials}
        style={styles.button}
      />
      <Button
        variant="link"
        role="link"
        label={t("account.forgotPassword")}
        onPress={openPasswordReset}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 20, borderRadius: radii.sheet },
  button: { marginTop: spacing.xs },
  link: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
