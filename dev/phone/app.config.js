const { resolve } = require('node:path');

process.loadEnvFile(resolve(__dirname, '../../.env'));

module.exports = {
  name: 'Cragling',
  slug: 'cragling',
  scheme: 'cragling',
  platforms: ['ios', 'android'],
  extra: { mapboxToken: process.env.MAPBOX_TOKEN },
};
