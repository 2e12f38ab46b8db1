// Why the last attempt failed, and why the user was brought to the sign-in screen.
import { useSelector } from "react-redux";

import { StatusCard } from "@/components/ui";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";
import { formatDate } from "@/utils/format";

const ERROR_ICONS = {
  invalid_credentials: "key",
  disabled: "ban",
  locked_out: "lock-closed",
  offline: "cloud-offline",
  unavailable: "server",
  device_failure: "phone-portrait",
};

function getErrorKey({ code }, needsSignIn) {
  if (code === "offline" && needsSignIn) return "offlineAgain";
  return code in ERROR_ICONS ? code : "unavailable";
}

export function SignInError({ error }) {
  const { needsSignIn } = useSelector(selectAccount);
  const key = `account.errors.${getErrorKey(error, needsSignIn)}`;
  const minuteCount = Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / 60));
  return (
    <StatusCard
      accessible
      role="alert"
      aria-live="assertive"
      accent="red"
      icon={ERROR_ICONS[error.code] ?? ERROR_ICONS.unavailable}
      title={t(`${key}.title`)}
      subtitle={t(`${key}.hint`, { count: minuteCount })}
    />
  );
}

export function SignOutReason() {
  const { needsSignIn, signOutReason, retainedUntil } = useSelector(selectAccount);
  const reason = needsSignIn ? "expired" : signOutReason;
  if (!reason) return null;
  return (
    <StatusCard
      accent="amber"
      icon="person"
      title={t(`account.reasons.${reason}.title`)}
      subtitle={t(`account.reasons.${reason}.hint`, {
        date: retainedUntil && formatDate(retainedUntil),
      })}
    />
  );
}
