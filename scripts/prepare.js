// npm runs this before it packs the project or installs it from git.
import { installPersonModel } from './steps.js'
import { buildWebApp } from './webApp.js'

await installPersonModel()
buildWebApp()
