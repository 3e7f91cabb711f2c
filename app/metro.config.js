const { getDefaultConfig } = require('expo/metro-config');
const { withReleaseGuard } = require('./native/releaseGuard');

module.exports = withReleaseGuard(getDefaultConfig(__dirname));
