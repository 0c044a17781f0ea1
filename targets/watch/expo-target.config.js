/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'LulltapWatch',
  displayName: config.name,
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
});
