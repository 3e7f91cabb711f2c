/** A browser turns only a full-screen page, so the window's shape decides the layout. */
export function holdOrientation(): void {}
