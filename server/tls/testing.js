import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { SERVER_NAME } from '#protocol'
import { tempFolder } from '../../tests/support/processes.js'
import { createAuthority, issueServerCertificate } from './certificates.js'
import { limitsFor } from './names.js'

/** An operator's certificate for 127.0.0.1: its `files` as options, its `root`, and `renew()`. */
export async function operatorCertificate(t) {
  const folder = await tempFolder(t)
  const files = {
    tlsCert: join(folder, 'cert.pem'),
    tlsKey: join(folder, 'key.pem')
  }
  const authority = await createAuthority('operator', limitsFor([SERVER_NAME]))
  async function renew() {
    const { cert, key } = await issueServerCertificate(authority, [
      SERVER_NAME,
      '127.0.0.1'
    ])
    await writeFile(files.tlsCert, cert)
    await writeFile(files.tlsKey, key)
  }
  await renew()
  return { files, root: authority.root, renew }
}
