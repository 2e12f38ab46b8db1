// Fails a test that uses a key with no text, for which the app would show i18n-js's marker.

jest.mock("@/i18n", () => {
  const i18n = jest.requireActual("@/i18n");
  function t(key, values) {
    const text = i18n.t(key, values);
    if (/^\[missing ".*" translation\]$/.test(text)) throw new Error(`key "${key}" has no text`);
    return text;
  }
  return { ...i18n, t };
});
