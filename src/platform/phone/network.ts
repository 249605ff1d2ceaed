import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import type { NetworkAdapter, SocketConnection, SocketHandlers } from '../PlatformAdapters';

function openSocket(url: string, handlers: SocketHandlers): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = (event) => handlers.onClose(event.code);
  return { sendText: (text) => socket.send(text), close: () => socket.close() };
}

export function createNetworkAdapter(): NetworkAdapter {
  // The default reachability probe contacts a third party, and a plant network may have no route to it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    httpAdapter: axios.getAdapter(axios.defaults.adapter),
    openSocket,
    // `isConnected` is null while unknown; the socket's heartbeat then decides.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
