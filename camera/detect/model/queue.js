// An urgent job goes before a routine one, unless that has waited this much longer.
const HEAD_START_MS = 4000
// While several jobs wait, a routine one first lets the processor rest for this many
// times the length of the last job. Many busy cameras then cost no more than a few.
const REST = 2

const dueAt = ({ since, isUrgent }) => since + (isUrgent() ? 0 : HEAD_START_MS)

/**
 * Gives `enqueue(job, isUrgent)`, which runs async jobs one at a time, and gives each one's
 * result. Jobs of equal urgency run in the order in which they came. A job may become
 * urgent while it waits.
 */
export function createQueue() {
  const waiting = []
  let running = false
  let restUntil = 0
  let timer

  async function runNext() {
    clearTimeout(timer)
    if (running || !waiting.length) return
    const startedAt = performance.now()
    const mayRest =
      waiting.length > 1 && !waiting.some(({ isUrgent }) => isUrgent())
    if (mayRest && startedAt < restUntil) {
      timer = setTimeout(runNext, restUntil - startedAt)
      return
    }
    running = true
    waiting.sort((a, b) => dueAt(a) - dueAt(b))
    const { job, resolve, reject } = waiting.shift()
    await job().then(resolve, reject)
    const endedAt = performance.now()
    restUntil = endedAt + REST * (endedAt - startedAt)
    running = false
    runNext()
  }

  return (job, isUrgent) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, isUrgent, since: performance.now(), resolve, reject })
      runNext()
    })
}
