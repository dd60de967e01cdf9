const PREFIX = 'SMARTCAM_'

export const variableFor = (option) =>
  PREFIX + option.toUpperCase().replaceAll('-', '_')

export const isOurs = (variable) => variable.startsWith(PREFIX)

/**
 * A file of variables may leave a space or a Windows line end on a value, which would
 * name another folder. An empty value means "not set".
 */
export function tidyVariables(env) {
  for (const name of Object.keys(env).filter(isOurs)) {
    env[name] = env[name].trim()
    if (!env[name]) delete env[name]
  }
}

/** The commands that can be run, also those under another, such as `tunnel add`. */
export const runnableCommands = ({ commands }) =>
  commands.flatMap((command) =>
    command.commands.length ? runnableCommands(command) : command
  )

/** The variables that no command reads. Those of the test suites are left out. */
export function unknownVariables(program, env) {
  const known = runnableCommands(program).flatMap(({ options }) =>
    options.map(({ envVar }) => envVar)
  )
  return Object.keys(env).filter(
    (name) =>
      isOurs(name.toUpperCase()) &&
      !known.includes(name) &&
      !name.startsWith(`${PREFIX}TEST_`)
  )
}

/** Commander takes any value of a switch's variable for "on", even "false". */
export function readSwitches(command, env) {
  for (const item of command.options.filter((each) => each.isBoolean())) {
    const name = item.attributeName()
    if (command.getOptionValueSource(name) !== 'env') continue
    const value = env[item.envVar]
    if (/^(0|false|no|off)$/i.test(value)) command.setOptionValue(name, false)
    else if (!/^(1|true|yes|on)$/i.test(value))
      command.error(`${item.envVar} must be true or false.`)
  }
}
