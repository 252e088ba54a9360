import { HEARTBEAT_MS, type ServerFrame } from '@walkboard/domain/api/socket';
import ReconnectingWebSocket from 'partysocket/ws';
import type { Outside } from '@/outside';

export function webSocket(apiUrl: string): Outside['openSocket'] {
  return ({ getToken, onOpen, onFrame, onClose }) => {
    const address = async () => `${apiUrl.replace(/^http/, 'ws')}/ws?token=${await getToken()}`;
    // The random start keeps a company's devices from all returning in the same instant.
    const socket = new ReconnectingWebSocket(address, [], {
      minReconnectionDelay: 500 + Math.random() * 1500,
      maxReconnectionDelay: 15_000,
      connectionTimeout: 15_000,
    });
    const isOpen = () => socket.readyState === ReconnectingWebSocket.OPEN;

    let silence: ReturnType<typeof setTimeout> | undefined;
    function expectHeartbeat() {
      clearTimeout(silence);
      silence = setTimeout(() => socket.reconnect(), HEARTBEAT_MS * 2);
    }

    socket.onopen = () => {
      expectHeartbeat();
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      expectHeartbeat();
      onFrame(JSON.parse(data as string) as ServerFrame);
    };
    socket.onclose = ({ code }) => {
      clearTimeout(silence);
      onClose(code);
    };

    return {
      send(frame) {
        if (isOpen()) socket.send(JSON.stringify(frame));
        return isOpen();
      },
      hurry() {
        if (!isOpen()) socket.reconnect();
      },
      close() {
        clearTimeout(silence);
        socket.close();
      },
    };
  };
}
