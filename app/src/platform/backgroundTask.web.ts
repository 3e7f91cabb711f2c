/** A closed page runs nothing. */
export function runWhileClosed(): void {}
