/**
 * Carries the refresh token on `POST /outbox`. After a while without signal the access token has
 * expired, and renewing it first would cost a waiting record two more round trips.
 */
export const REFRESH_TOKEN_HEADER = 'x-refresh-token';

/** Carries the phone's newest feed cursor, by which a restored gateway sees that it lost records. */
export const FEED_CURSOR_HEADER = 'x-feed-cursor';

/** The WebSocket close code for a token that is unknown, expired or signed out. */
export const CHAT_CLOSE_UNAUTHORIZED = 4401;
