/** A closed page does not run. */
export function runInBackground(): void {}
