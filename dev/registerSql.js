// Lets Node import the migrations' .sql files as strings, as Babel does for the app and for Jest.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, path) => {
  module.exports = readFileSync(path, 'utf8');
};
