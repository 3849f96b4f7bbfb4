module.exports = () => globalThis.chessServer.stop();
