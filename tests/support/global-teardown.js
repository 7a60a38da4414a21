module.exports = () => globalThis.stopServerLauncher();
