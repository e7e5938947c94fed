const { expo } = require("../app.json");

// Native projects are generated from the repository root, so this root needs no plugins or icons.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { favicon: `../${expo.web.favicon}` },
};
