/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'LivesWidget',
  displayName: 'Lives',
  deploymentTarget: '17.0',
  // Declared, even empty, it takes over the app's App Group.
  entitlements: {},
};
