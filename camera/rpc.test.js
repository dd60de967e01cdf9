import assert from 'node:assert/strict'
import { fork } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { Worker } from 'node:worker_threads'
import { UserError } from '#protocol'
import { connect } from './rpc.js'
import { tempFolder } from './testing/index.js'

const PEER = `
import { parentPort } from 'node:worker_threads'
import { connect } from '${import.meta.resolve('./rpc.js')}'
import { UserError } from '${import.meta.resolve('#protocol')}'
const parent = connect(parentPort ?? process, {
  reverse(bytes) {
    parent.notify('heard', bytes.length)
    return bytes.reverse()
  },
  refuse() {
    throw Object.assign(new UserError('No.'), { reason: 'login' })
  },
  crash: () => process.exit(7)
})`

const starts = {
  process: (file) => fork(file, { execArgv: [], serialization: 'advanced' }),
  worker: (file) => new Worker(file, { execArgv: [] })
}

for (const [kind, start] of Object.entries(starts))
  test(`a ${kind} gives results, errors with their fields, and the reason for its end`, async (t) => {
    const file = join(await tempFolder(t), 'peer.mjs')
    await writeFile(file, PEER)
    const heard = []
    const peer = connect(start(file), { heard: (size) => heard.push(size) })

    const reversed = await peer.call('reverse', Uint8Array.of(1, 2))
    assert.deepEqual([...reversed], [2, 1])
    const refusal = await peer.call('refuse').catch((error) => error)
    assert.ok(refusal instanceof UserError)
    assert.deepEqual([refusal.message, refusal.reason], ['No.', 'login'])
    assert.deepEqual(heard, [2])

    await assert.rejects(peer.call('crash'), /exited with code 7/)
    await assert.rejects(peer.call('refuse'), /exited with code 7/)
  })
