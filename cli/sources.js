import { existsSync } from 'node:fs'
import { probeSource } from '../camera/media/probe.js'
import { describeSource } from '../camera/media/source.js'
import { boundCamera } from '../server/devices/queries.js'
import { identityPath, localIdentity } from './agents.js'

/** A source stays the same camera when its password changes. */
function nameOf({ vault }, source) {
  const { address, path, label } = describeSource(source)
  return vault
    .hash('source', address?.replace(/(?<=:\/\/).*@/, '') ?? path ?? label)
    .replace(/\W/g, '')
    .slice(0, 16)
}

/** Enrols and runs a camera for each `--camera`. Returns a line about each. */
export async function startSources(parts, agents, sources) {
  const named = new Map(
    sources.map((source) => [nameOf(parts, source), source])
  )
  // A camera that has worked before may merely be off; its agent keeps trying.
  const untried = [...named].filter(
    ([name]) => !existsSync(identityPath(parts, name))
  )
  await Promise.all(untried.map(([, source]) => probeSource(source)))

  const lines = []
  let waiting = false
  for (const [name, source] of named) {
    const identity = await localIdentity(parts, name)
    const about = `Camera ${identity.serial} (${describeSource(source).label})`
    const added = await boundCamera(parts.db, identity.serial)
    waiting ||= !added
    lines.push(
      `${about}${added ? ', already added,' : ''} has the setup code ${identity.setupCode}`
    )
    agents.run(identity, { source })
  }
  if (waiting)
    lines.push(
      'To add it, choose Add in the app, then the cameras on this network.'
    )
  return lines
}
