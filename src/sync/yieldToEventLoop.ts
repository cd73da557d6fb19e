/** Lets the screen draw and handle taps in the middle of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
