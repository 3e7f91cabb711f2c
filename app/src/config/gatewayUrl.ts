/** Baked in at build time. A release build without an https address fails before it gets here. */
export function gatewayUrl(): string {
  const url: unknown = process.env.EXPO_PUBLIC_GATEWAY_URL;
  if (typeof url !== 'string' || !url.trim()) {
    throw new Error('Set EXPO_PUBLIC_GATEWAY_URL, or start the app with `npm run phone`.');
  }
  return url.trim().replace(/\/+$/, '');
}
