// Adds the server address and Sentry's DSN to app.json, and stops a release build that has no
// HTTPS address.

function readServerUrl() {
  const value = process.env.EXPO_PUBLIC_SERVER_URL;
  // Expo sets NODE_ENV when it bundles a release. A development build gets its address from Metro.
  if (!value && process.env.NODE_ENV !== "production") {
    return undefined;
  }
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== "https:" || url.href !== `${url.origin}/`) {
    throw new Error(
      "EXPO_PUBLIC_SERVER_URL must be an HTTPS origin such as https://crew.example.com, " +
        `got ${JSON.stringify(value)}`,
    );
  }
  return url.origin;
}

module.exports = ({ config }) => ({
  ...config,
  extra: { serverUrl: readServerUrl(), sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN },
});
