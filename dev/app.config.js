const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
