/** The web preview is served by the gateway that it talks to. */
export function gatewayUrl(): string {
  return window.location.origin;
}
