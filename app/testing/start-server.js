/** One real stand-in server for the whole run. Workers inherit its address. */
module.exports = async () => {
  const { startServer } = await import('../../e2e/support/server.js');
  globalThis.chessServer = await startServer();
  process.env.EXPO_PUBLIC_API_URL = globalThis.chessServer.url;
};
