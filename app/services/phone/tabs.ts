// A phone runs one copy of the app, which is always live.

export function joinTabs(): void {}

export function takeOverFromLiveTab(): void {}
