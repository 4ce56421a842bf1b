const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'keyboard',
  name: 'TakhtiKeyboard',
  displayName: config.name,
  bundleIdentifier: '.keyboard',
  deploymentTarget: '16.4',
  frameworks: ['AudioToolbox', 'JavaScriptCore'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
