/** A page has no say in the pictures that a browser takes of it. */
export function hideFromAppSwitcher(): void {}
