/** A phone app cannot be reloaded or closed from inside, so there is nothing to ask. */
export function askBeforeLeaving(): () => void {
  return () => {};
}
