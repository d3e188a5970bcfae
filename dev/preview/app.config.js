const { version } = require('../../package.json');

module.exports = {
  name: 'Cragling',
  slug: 'cragling-preview',
  version,
  scheme: 'cragling',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};
