const { withAndroidManifest } = require('expo/config-plugins');

/** Stops an Android prebuild without a key. JavaScript exports and iOS builds run no manifest mod. */
module.exports = function withGoogleMapsKeyCheck(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!process.env.GOOGLE_MAPS_API_KEY && !manifestConfig.modRequest.introspect) {
      throw new Error(
        'GOOGLE_MAPS_API_KEY is not set, and the Android map crashes without it. See docs/phone.md.',
      );
    }
    return manifestConfig;
  });
};
