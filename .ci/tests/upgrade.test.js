import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { symlink } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { VERSION } from '../../camera/version.js'
import {
  ROOT,
  makeVideo,
  runSmartcam,
  startHome,
  startProgram,
  tempFolder,
  until
} from '../../tests/support/index.js'

const FIRST_RELEASE = '64e3545'
const parts = ['package.json', 'cli', 'camera', 'protocol', 'server']
const archive = spawnSync('git', ['archive', FIRST_RELEASE, ...parts], {
  cwd: ROOT,
  maxBuffer: 2 ** 26
})
const skip = archive.status !== 0 && 'this copy has no git history'

test(
  'a camera installed as 0.1.0 updates over the air to this version, and keeps it',
  { skip },
  async (t) => {
    const installed = await tempFolder(t)
    spawnSync('tar', ['-x', '-C', installed], { input: archive.stdout })
    // The release is unpacked elsewhere, so it reaches only the packages that 0.1.0 lends it.
    await symlink(join(ROOT, 'node_modules'), join(installed, 'node_modules'))

    const home = await startHome(t)
    const owner = await home.user()
    const { path, serial, setupCode } = await home.enroll()
    const args = [
      ...[join(installed, 'cli/smartcam.js'), 'camera', '--identity', path],
      ...['--source', await makeVideo(t), '--wifi', 'none'],
      ...['--data', await tempFolder(t)]
    ]
    const agent = startProgram(t, process.execPath, args)
    const { id } = await until(() =>
      owner.ok.post('/cameras/bind', { serial, token: setupCode })
    )
    const runs = (version) =>
      until(async () => {
        const camera = await owner.ok.get(`/cameras/${id}`)
        return camera.video && camera.firmwareVersion === version
      })
    await runs('0.1.0')

    await runSmartcam(t, ['publish', ...home.storeArgs])
    await owner.ok.post(`/cameras/${id}/firmware`)
    const job = await until(async () => {
      const { job } = await owner.ok.get(`/cameras/${id}/firmware`)
      return ['done', 'failed'].includes(job.state) && job
    })
    assert.deepEqual([job.state, job.reason], ['done', null])
    await runs(VERSION)
    await agent.waitFor(new RegExp(`Updated to ${VERSION}`))

    await agent.stop()
    assert.doesNotMatch(agent.output, /did not stop in time/)
    await until(async () => !(await owner.ok.get(`/cameras/${id}`)).online)
    startProgram(t, process.execPath, args)
    await runs(VERSION)
  }
)
