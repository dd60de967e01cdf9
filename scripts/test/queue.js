// Runs jobs side by side. Each may write `{name, outcome}` lines to the file that TEST_RESULTS names.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises'
import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'
import { ROOT } from '../programs.js'

// Tests wait for real-time video about half of the time, so there are more places than cores.
const PLACES =
  Number(process.env.TEST_JOBS) || Math.min(2 * availableParallelism() - 1, 16)
const JOB_LIMIT_MS = 45 * 60_000

const running = new Set()

/** Each job leads a process group, so this also ends the servers and cameras that it left behind. */
function endGroup(child) {
  try {
    process.kill(-child.pid, 'SIGTERM')
  } catch (error) {
    if (error.code !== 'ESRCH') throw error
  }
}

/** Gives the job's results, and its output unless that was shown as it came. */
async function runJob({ name, command, cwd = ROOT, env }, showOutput) {
  const folder = await mkdtemp(join(tmpdir(), 'smartcam-job-'))
  const [outputFile, resultsFile] = ['output', 'results'].map((file) =>
    join(folder, file)
  )
  await writeFile(resultsFile, '')
  const log = await open(outputFile, 'w')
  const output = showOutput ? 'inherit' : log.fd
  const child = spawn(command[0], command.slice(1), {
    cwd,
    // NODE_TEST_CONTEXT would tell `node --test` that it is inside a test, and it would run nothing.
    env: {
      ...process.env,
      ...env,
      NODE_TEST_CONTEXT: undefined,
      TEST_RESULTS: resultsFile
    },
    stdio: ['ignore', output, output],
    detached: true,
    timeout: JOB_LIMIT_MS
  })
  running.add(child)
  const [code, signal] = await once(child, 'exit')
  running.delete(child)
  endGroup(child)
  await log.close()

  const results = (await readFile(resultsFile, 'utf8'))
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line))
    .map((result) => ({ ...result, name: `${name} > ${result.name}` }))
  if (code !== 0 && !results.some(hasFailed))
    results.push({
      name: `${name} (ended with ${code ?? signal})`,
      outcome: 'failed'
    })
  else if (!results.length) results.push({ name, outcome: 'passed' })
  const text = await readFile(outputFile, 'utf8')
  await rm(folder, { recursive: true })
  return { results, output: text }
}

const hasFailed = ({ outcome }) => outcome === 'failed'

/** Prints a line for each job as it ends, and the output of one that failed. Returns all results. */
export async function runJobs(jobs) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.once(signal, () => {
      running.forEach(endGroup)
      process.exit(1)
    })

  const waiting = [...jobs]
  const all = []
  let done = 0
  async function work() {
    while (waiting.length) {
      const job = waiting.shift()
      const start = performance.now()
      const { results, output } = await runJob(job, jobs.length === 1)
      const seconds = Math.round((performance.now() - start) / 1000)
      const failed = results.some(hasFailed)
      const count = `${results.length} test${results.length > 1 ? 's' : ''}`
      console.log(
        `${failed ? '✖' : '✔'} [${++done}/${jobs.length}] ${job.name} (${count}, ${seconds} s)`
      )
      if (failed) console.log(output)
      all.push(...results)
    }
  }
  await Promise.all(Array.from({ length: PLACES }, work))
  return all
}
