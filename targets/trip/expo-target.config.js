/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'TripControls',
  displayName: 'Driving Tracker',
  bundleIdentifier: '.controls',
  // A Live Activity's button needs iOS 17.
  deploymentTarget: '17.0',
};
