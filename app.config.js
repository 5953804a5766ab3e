const { baseAppConfig } = require('./config/baseAppConfig');

module.exports = {
  ...baseAppConfig,
  platforms: ['ios', 'android'],
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};
