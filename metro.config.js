const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const UNWATCHED_DIRECTORIES = ['server', 'screenshots', 'test-results', 'build'];
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...UNWATCHED_DIRECTORIES.map(
    name => new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`),
  ),
];

module.exports = config;
