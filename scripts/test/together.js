// Runs the test files that TEST_FILES names in this one process, one test after another.
import { delimiter } from 'node:path'
import { pathToFileURL } from 'node:url'

// One module imports them all, so that all are read before the first test starts.
const imports = process.env.TEST_FILES.split(delimiter)
  .map((file) => `import ${JSON.stringify(pathToFileURL(file))}`)
  .join('\n')
await import(`data:text/javascript,${encodeURIComponent(imports)}`)
