const { resolve } = require('node:path');

// The release's settings, with its pictures found from this folder.
module.exports = JSON.parse(JSON.stringify(require('../app.json')), (_, value) =>
  typeof value === 'string' && value.startsWith('./assets/')
    ? resolve(__dirname, '..', value)
    : value,
);
