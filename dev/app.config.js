const { baseAppConfig } = require('../config/baseAppConfig');

module.exports = { ...baseAppConfig, platforms: ['ios', 'android', 'web'] };
