// The emulator looks for functions in a scrubbed environment, so this cannot be inherited. Without
// it Google's libraries probe for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

require('tsx/cjs');
module.exports = require('./index.ts');
