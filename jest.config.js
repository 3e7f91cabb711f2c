const { onPhone } = require('./app/jest/project');

// Carers work in Germany, and several tests cross its clock changes.
process.env.TZ = 'Europe/Berlin';

const inNode = (displayName, folder) => ({
  displayName,
  testEnvironment: 'node',
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(ts|mjs)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // hucre comes as ES modules only, which Node can require and Jest cannot.
  transformIgnorePatterns: ['/node_modules/(?!hucre/)'],
});

module.exports = {
  testTimeout: 30_000,
  projects: [
    inNode('core', 'core'),
    inNode('app', 'app'),
    inNode('gateway', 'server'),
    inNode('simulation', 'simulation'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
