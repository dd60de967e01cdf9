/** A browser's Back retraces every step, those through the menu too. */
export const menuKeepsHistory = true
