module.exports = require('../extensionConfig')('device-activity-monitor');
