const { resolve } = require('node:path');
const { version } = require('../../package.json');

process.loadEnvFile(resolve(__dirname, '../../.env'));

module.exports = {
  name: 'Cragling',
  slug: 'cragling',
  version,
  scheme: 'cragling',
  platforms: ['ios', 'android'],
  extra: { mapboxToken: process.env.MAPBOX_TOKEN },
};
