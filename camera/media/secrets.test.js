import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFile, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { test } from 'node:test'
import { defer, tempFolder } from '../../tests/support/index.js'
import { findProgram } from '../runProgram.js'
import { args, runFfmpeg } from './ffmpeg.js'
import { H264, scene, startMedia } from './testing.js'

test('no secret of a source or a microphone is on a command line', async (t) => {
  const folder = await tempFolder(t)
  const stream = await runFfmpeg(
    args`-f lavfi -i ${scene()} -f lavfi -i sine -t 2 ${H264} -c:a aac -f flv pipe:1`
  )
  const logins = new Set()
  const server = createServer(({ headers: { authorization } }, response) => {
    if (!authorization)
      return response
        .writeHead(401, { 'www-authenticate': 'Basic realm="a"' })
        .end()
    logins.add(atob(authorization.slice(6)))
    response.end(stream)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  defer(t, () => server.close().closeAllConnections())

  for (const name of ['ffmpeg', 'ffprobe'])
    await writeFile(
      join(folder, name),
      `#!/bin/sh\necho "$0 $*" >> ${folder}/lines\nexec ${await findProgram(name)} "$@"`,
      { mode: 0o755 }
    )
  const { env } = process
  defer(t, () => (process.env = env))
  process.env = { ...env, FFMPEG_PATH: join(folder, 'ffmpeg') }

  const address = `http://admin:hunter'2@127.0.0.1:${server.address().port}/live?key=hunter3`
  const media = await startMedia(t, { source: address, mic: address })
  await once(media, 'audio')
  const lines = await readFile(join(folder, 'lines'), 'utf8')
  assert.match(lines, /ffprobe [^]*ffmpeg /)
  assert.doesNotMatch(lines, /hunter/)
  assert.deepEqual([...logins], ["admin:hunter'2"])
})
