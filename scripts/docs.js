import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { benchmark } from '../bench/support/report.js'
import { referencePages } from './reference.js'
import { ROOT } from './programs.js'

for (const [path, text] of Object.entries(await benchmark(referencePages)))
  await writeFile(join(ROOT, path), text)
