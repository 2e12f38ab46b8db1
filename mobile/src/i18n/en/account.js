export default {
  tagline: "Manuals, safety and training. Works\u00A0offline.",
  organizationCode: "Organization code",
  organizationCodePlaceholder: "Ask your company",
  organizationCodeRequired: "Enter your organization code",
  username: "Username",
  usernameRequired: "Enter your username",
  password: "Password",
  passwordRequired: "Enter your password",
  showPassword: "Show password",
  hidePassword: "Hide password",
  signIn: "Sign in",
  forgotPassword: "Forgot your password?",
  notNow: "Not now",
  restoreFailed: "Your account could not be opened",
  restoreFailedHint: "Your manuals and unsent items are still on this device. Try again.",
  errors: {
    invalid_credentials: {
      title: "Those details don't match",
      hint: "Check your organization code, username and password.",
    },
    disabled: {
      title: "This account is disabled",
      hint: "Ask your company's administrator to enable it.",
    },
    locked_out: {
      title: "Too many attempts",
      hint: { one: "Try again in 1 minute.", other: "Try again in %{count} minutes." },
    },
    offline: {
      title: "Connect once to set up this device",
      hint: "Your company's server could not be reached. After one sign-in, your manuals work offline.",
    },
    offlineAgain: {
      title: "Connect to sign in",
      hint: "Your manuals stay readable until then.",
    },
    unavailable: {
      title: "Your company's server did not answer",
      hint: "Check that this network has internet access, then try again.",
    },
    device_failure: {
      title: "This device could not save your account",
      hint: "Check that it has free storage, then try again.",
    },
  },
  reasons: {
    expired: {
      title: "Sign in again to sync",
      hint: "Your manuals and unsent items are still on this device.",
    },
    disabled: {
      title: "Your account was disabled",
      hint: "Anything not yet sent stays on this device for 7 days, until %{date}, in case your company enables it again.",
    },
    device_revoked: {
      title: "This device was signed out",
      hint: "Your company removed its access, and its data was erased. Sign in to set it up again.",
    },
  },
  crewRoles: {
    captain: "Captain",
    first_officer: "First officer",
    cabin: "Cabin crew",
    dispatch: "Dispatcher",
    other: "Crew",
  },
};
