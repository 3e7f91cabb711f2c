const path = require('node:path');

const APP = path.join(__dirname, '..');
const BABEL = '\\.[jt]sx?$';
const LUCIDE_ICONS = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');
const SHIPPED_AS_MODULES = ['immer', '@reduxjs', 'react-redux'].join('|');

/** The Jest project that renders components as `ios` or `android` would. */
function onPhone(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherUntransformed] = preset.transformIgnorePatterns;
  const [, babel] = preset.transform[BABEL];
  // As in the app's own build, or a text that the compiler memoises wrongly would go unseen.
  const caller = { ...babel.caller, supportsReactCompiler: true };
  return {
    ...preset,
    displayName: platform,
    rootDir: APP,
    testMatch: ['**/*.test.tsx'],
    transform: {
      ...preset.transform,
      [BABEL]: ['babel-jest', { ...babel, caller, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${SHIPPED_AS_MODULES}|`),
      ...otherUntransformed,
    ],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': `${LUCIDE_ICONS}/$1.js`,
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: [path.join(__dirname, 'setup.js')],
  };
}

module.exports = { onPhone };
