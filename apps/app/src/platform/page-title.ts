/** A phone has no title bar to fill. */
export function setPageTitle(_title: string): void {}
