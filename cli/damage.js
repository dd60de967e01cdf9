/** Lists the objects that a backup or restore had to leave out, and makes the command fail. */
export function printDamage(damaged, advice) {
  if (!damaged.length) return
  process.exitCode = 1
  console.error(`${damaged.length} more could not be copied:`)
  for (const {
    thing,
    missing,
    eventId,
    cameraName,
    startedAt,
    name
  } of damaged)
    console.error(
      `  ${new Date(startedAt).toISOString()} ${JSON.stringify(cameraName)}: the ${thing} of event ${eventId} is ${missing ? 'missing' : 'damaged'} (${name})`
    )
  console.error(advice)
}
