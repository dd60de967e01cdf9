/** A phone's Back leads from any menu screen to Home. */
export const menuKeepsHistory = false
