const { expo } = require('../app.json');

// This project only serves JavaScript. Native configuration comes from the root project's build.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/logo.png' },
};
