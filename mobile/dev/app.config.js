// The development project. Metro serves it to a phone's development build and to the browser.
const { name, slug, scheme, version, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
};
