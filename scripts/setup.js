import { setUpTests } from './steps.js'

await setUpTests()
