const { createMetroConfig } = require('../config/createMetroConfig');

// NativeWind takes the working directory for the project root. Under `expo start dev` the two
// differ, and the iOS and Android bundles would have no styles.
const workingDirectory = process.cwd();
process.chdir(__dirname);
module.exports = createMetroConfig(__dirname);
process.chdir(workingDirectory);
