/** The preset turns every asset into the number 1. A font needs its path, so that tests can read the real file. */
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
