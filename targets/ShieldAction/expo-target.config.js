module.exports = require('../extensionConfig')('shield-action');
