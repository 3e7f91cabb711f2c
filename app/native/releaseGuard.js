const isHttps = (address) => /^https:\/\//.test(address) && URL.canParse(address);

/**
 * Makes Metro refuse a release bundle for a phone unless the gateway's address is https. Metro asks
 * for transform options once per bundle, whether Expo, Gradle or Xcode started it.
 */
function withReleaseGuard(config) {
  const getTransformOptions = (entryFiles, bundle, ...rest) => {
    const address = process.env.EXPO_PUBLIC_GATEWAY_URL ?? '';
    if (!bundle.dev && bundle.platform !== 'web' && !isHttps(address)) {
      throw new Error(
        `A release build needs EXPO_PUBLIC_GATEWAY_URL to be an https address, but it is "${address}".`,
      );
    }
    return config.transformer.getTransformOptions(entryFiles, bundle, ...rest);
  };
  return { ...config, transformer: { ...config.transformer, getTransformOptions } };
}

module.exports = { withReleaseGuard };
