// Where a launcher enters a release. A launcher is never updated over the air, so every
// release must keep this file's path, and the calls `start`, `call`, `log` and `handOver`.
import pino from 'pino'
import { connect } from '../rpc.js'
import { startAgent } from './agent.js'
import { launcherChannel } from './launcherChannel.js'

let agent

const launcher = connect(launcherChannel(process), {
  async start(options, level) {
    agent = startAgent({
      ...options,
      handOver: () => launcher.notify('handOver'),
      log: pino({ level }, { write })
    })
    await agent
  },
  call: async (name, ...args) => (await agent)[name](...args)
})

function write(line) {
  const { level, msg } = JSON.parse(line)
  launcher.notify('log', pino.levels.labels[level], msg)
}

// Signals are for the launcher, which passes them on as calls.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGUSR2'])
  process.on(signal, () => {})
// A launcher that was killed starts again, and must not find this process still writing.
process.on('disconnect', () => process.exit())
