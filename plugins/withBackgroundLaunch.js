const { withAppDelegate } = require('expo/config-plugins');

const FACTORY_IS_READY = '    reactNativeFactory = factory\n';

// A development build leaves the start to its launcher.
const START_JAVASCRIPT = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif
`;

/** With scenes, Expo starts JavaScript when a window connects, and a background launch connects none. */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(START_JAVASCRIPT)) return mod;
    if (!contents.includes(FACTORY_IS_READY)) throw new Error('AppDelegate.swift no longer sets reactNativeFactory.');
    mod.modResults.contents = contents.replace(FACTORY_IS_READY, FACTORY_IS_READY + START_JAVASCRIPT);
    return mod;
  });
};
