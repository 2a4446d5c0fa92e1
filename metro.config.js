const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const NON_APP_DIRECTORIES = [
  'server',
  'e2e',
  'dev/node',
  'dev/testing',
  'screenshots',
  'test-results',
  '.cache',
];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}(?:[\\\\/]|$)`);
}

const config = getDefaultConfig(__dirname);

// expo-sqlite loads SQLite as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

// Metro would otherwise crawl and watch the server's packages and the test output.
config.resolver.blockList.push(...NON_APP_DIRECTORIES.map(createDirectoryPattern));

module.exports = config;
