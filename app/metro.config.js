const { getDefaultConfig } = require('expo/metro-config');
const { withReleaseGuard } = require('./native/releaseGuard');

const PAPER_ICON_FONT = '@react-native-vector-icons/material-design-icons';
const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
  name === PAPER_ICON_FONT
    ? { type: 'sourceFile', filePath: require.resolve('./src/theme/PaperIcon.tsx') }
    : context.resolveRequest(context, name, platform);

module.exports = withReleaseGuard(config);
