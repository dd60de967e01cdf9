const SHORTEST_PASSPHRASE = 8

/** Names what is legal but often a slip. Nothing is ever corrected. */
export function spaceHint(text) {
  const [before, after] = [/^\s/.test(text), /\s$/.test(text)]
  if (before && after) return 'spacesAround'
  if (before) return 'spaceBefore'
  return after ? 'spaceAfter' : null
}

export const passwordHint = (password) =>
  spaceHint(password) ??
  (password && password.length < SHORTEST_PASSPHRASE ? 'short' : null)
