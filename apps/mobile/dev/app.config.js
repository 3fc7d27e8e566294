const { expo } = require('../app.json');

// Store icons and native plugins are left out: their paths are relative to the real project root,
// and neither Expo Go nor the browser uses them.
module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: expo.platforms,
  web: { lang: expo.web.lang },
  // Expo Go reads the layout direction from here.
  extra: { supportsRTL: true, forcesRTL: true },
};
