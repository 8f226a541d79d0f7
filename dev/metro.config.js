const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Metro's default is a single worker on two cores, which leaves one idle during the first build.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(availableParallelism(), 4));

module.exports = config;
