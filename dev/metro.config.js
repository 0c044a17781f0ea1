const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app lies outside this workspace, and an edit to it should reload the page too.
config.watchFolders.push(
  ...['app', 'src', 'assets'].map((name) => path.join(__dirname, '..', name)),
);

module.exports = config;
