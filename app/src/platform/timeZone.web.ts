/** A browser follows the system's time zone by itself. */
export function hasStaleTimeZone(): boolean {
  return false;
}
