import { setUpProduct } from './steps.js'

await setUpProduct()
const { run } = await import('../cli/program.js')
await run(process.argv.slice(2), { newcomer: true })
