const { name, scheme, version } = require('../app.json').expo;

module.exports = { name, scheme, version, slug: 'backspot-preview', platforms: ['web'] };
