/** The WebSocket close code for a token that is unknown, expired or signed out. */
export const CHAT_CLOSE_UNAUTHORIZED = 4401;
