const app = require('../packages/mobile/app.config');

// The app's pictures and build plugins are named from its own folder, and only a release needs them.
const { name, slug, scheme, version, platforms, userInterfaceStyle, extra } = app;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  userInterfaceStyle,
  extra,
  web: { ...app.web, favicon: `../packages/mobile/${app.web.favicon}` },
};
