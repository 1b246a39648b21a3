const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');

module.exports = { DATA_DIRECTORY, PROJECT_DIRECTORY };
