const release = JSON.stringify(require('../app.json'));

// The release's settings, with its pictures found from this folder.
module.exports = JSON.parse(release.replaceAll('"./assets/', '"../assets/'));
