export function startTimer(callback, ms) {
  const id = setTimeout(callback, ms)
  return () => clearTimeout(id)
}
