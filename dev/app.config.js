const { expo: appConfig } = require('../frontend/app.json');

// The slug and scheme match the app's, so its development build opens this project.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../frontend/assets/icon.png' },
};
