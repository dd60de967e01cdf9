// npm runs this before it packs the project or installs it from git.
import { buildPlayer } from './player.js'
import { installPersonModel } from './steps.js'
import { buildWebApp } from './webApp.js'

// A checkout fetches the model again at its next start; a package never could.
await installPersonModel({ needed: process.env.npm_command === 'pack' })
await buildPlayer()
buildWebApp()
