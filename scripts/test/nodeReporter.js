// Node's own "spec" output, with each result also written down for the queue.
import { appendFileSync } from 'node:fs'
import { Readable } from 'node:stream'
import { spec } from 'node:test/reporters'

async function* noteResults(events) {
  for await (const event of events) {
    const { name, skip, todo, details } = event.data ?? {}
    const outcome = { 'test:pass': 'passed', 'test:fail': 'failed' }[event.type]
    if (outcome && (outcome === 'failed' || details.type !== 'suite'))
      appendFileSync(
        process.env.TEST_RESULTS,
        `${JSON.stringify({ name, outcome: skip || todo ? 'skipped' : outcome })}\n`
      )
    yield event
  }
}

export default async function* report(events) {
  yield* Readable.from(noteResults(events)).pipe(new spec())
}
