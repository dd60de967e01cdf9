// npm test [-- SUITE, FOLDER or FILE...]
import { appendFileSync } from 'node:fs'
import { fail } from '../programs.js'
import { installMediaMtx, setUpTests } from '../steps.js'
import { runJobs } from './queue.js'
import { DEFAULT_SUITES, SUITE_NAMES, jobsFor } from './suites.js'

const wanted = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_SUITES
for (const name of wanted)
  if (!jobsFor([name]).length)
    fail(
      `${name} holds no tests. Name a test file, a folder, or a suite: ${SUITE_NAMES.join(', ')}.`
    )

await setUpTests()
installMediaMtx()
const results = await runJobs(jobsFor(wanted))

// Set when this run is itself a job of another.
if (process.env.TEST_RESULTS)
  appendFileSync(
    process.env.TEST_RESULTS,
    results.map((result) => `${JSON.stringify(result)}\n`).join('')
  )

const named = (outcome) =>
  results.filter((each) => each.outcome === outcome).map(({ name }) => name)
const [passed, skipped, failed] = ['passed', 'skipped', 'failed'].map(named)
console.log()
for (const name of skipped) console.log(`Skipped: ${name}`)
for (const name of failed) console.log(`Failed: ${name}`)
console.log(`${passed.length} passed, ${failed.length} failed`)
process.exitCode = failed.length ? 1 : 0
