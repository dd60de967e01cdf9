import { addStoreOptions } from '../options.js'
import { withHome } from '../home.js'

export default (program) =>
  addStoreOptions(
    program
      .command('diagnostics')
      .description(
        'print the crash reports that users agreed to send, as JSON lines'
      )
  ).action(async (options) => {
    const { listDiagnostics } =
      await import('../../server/diagnostics/index.js')
    for (const report of await withHome(options, listDiagnostics))
      console.log(JSON.stringify(report))
  })
