const { version } = require('../package.json');

module.exports = {
  name: 'Leeway',
  slug: 'leeway-dev',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
