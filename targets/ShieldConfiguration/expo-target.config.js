module.exports = require('../extensionConfig')('shield-configuration');
