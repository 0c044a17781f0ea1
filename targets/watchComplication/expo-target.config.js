// This folder's name must sort after "watch", or the complication is embedded in the phone app.
/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'LulltapComplication',
  displayName: config.name,
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
});
