import { currentAccessToken, onTokenRenewed, renewAccessToken } from './auth/tokens';
import { recheckConnectivity } from './connectivity';
import { serverUrl } from './serverAddress';
import { createSocketClient } from './socketClient';

export const socket = createSocketClient({
  openSocket: () => new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/ws`),
  getToken: currentAccessToken,
  renewToken: renewAccessToken,
  onLost: recheckConnectivity,
});

onTokenRenewed(socket.presentToken);
