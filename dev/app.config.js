const { expo } = require('../app.json');

// The native project is built from the root config, so this one only serves JavaScript.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', lang: 'es', favicon: '../assets/icon.png' },
};
