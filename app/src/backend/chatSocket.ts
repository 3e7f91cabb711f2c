import type { AppFrame, GatewayFrame } from '@social-care-shift/core';

export interface ChatSocketListener {
  onOpen(): void;
  onFrame(frame: GatewayFrame): void;
  /** Also called when the socket never opened. */
  onClose(code: number): void;
}

export interface ChatSocket {
  /** Does nothing unless the socket is open. */
  send(frame: AppFrame): void;
  /** The listener hears nothing after this. */
  close(): void;
}

export type OpenChatSocket = (url: string, listener: ChatSocketListener) => ChatSocket;

export const openChatSocket: OpenChatSocket = (url, listener) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onFrame(JSON.parse(String(data)) as GatewayFrame);
  socket.onclose = ({ code }) => listener.onClose(code);
  return {
    send(frame) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
    },
    close() {
      socket.onmessage = socket.onclose = null;
      // Android ignores a close during the handshake, and opens the socket all the same.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
};
