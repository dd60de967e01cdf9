// Where the launcher enters a release. Every release must keep these messages:
// down `{options, level}`, then `{call, name, args}`; up `{call, result}` or
// `{call, error}`, `{log: [level, text]}` and `{handOver}`. Call 0 is the start.
import pino from 'pino'
import { UserError } from '#protocol'
import { startAgent } from './agent.js'

let agent

const send = (message) => process.connected && process.send(message)

function write(line) {
  const { level, msg } = JSON.parse(line)
  send({ log: [pino.levels.labels[level], msg] })
}

async function perform({ options, level, name, args }) {
  if (!options) return (await agent)[name](...args)
  const handOver = () => send({ handOver: true })
  agent = startAgent({ ...options, handOver, log: pino({ level }, { write }) })
  await agent
}

process.on('message', ({ call = 0, ...message }) =>
  perform(message).then(
    (result) => send({ call, result }),
    (error) =>
      send({
        call,
        error: { message: error.message, forUser: error instanceof UserError }
      })
  )
)

// Signals are for the launcher, which passes them on as calls.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGUSR2'])
  process.on(signal, () => {})
// A launcher that was killed is started again, and must not find this still writing.
process.on('disconnect', () => process.exit())
