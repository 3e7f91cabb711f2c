import type { AppFrame, GatewayFrame } from '@social-care-shift/core';

export interface ChatSocketListener {
  onOpen(): void;
  onFrame(frame: GatewayFrame): void;
  /** Also called when the socket never opened. */
  onClose(code: number): void;
}

export interface ChatSocket {
  send(frame: AppFrame): void;
  /** The listener hears nothing after this. */
  close(): void;
}

export type OpenChatSocket = (accessToken: string, listener: ChatSocketListener) => ChatSocket;

export function chatSocketsTo(gatewayUrl: string): OpenChatSocket {
  const address = `${gatewayUrl.replace(/^http/, 'ws')}/chat`;
  return (accessToken, listener) => {
    const socket = new WebSocket(`${address}?token=${encodeURIComponent(accessToken)}`);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({ data }) => listener.onFrame(JSON.parse(String(data)) as GatewayFrame);
    socket.onclose = ({ code }) => listener.onClose(code);
    return {
      send(frame) {
        if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
      },
      close() {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      },
    };
  };
}
