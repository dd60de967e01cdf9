// The pages that are written from the code. `npm run docs` writes them; a test keeps them true.
import { format, resolveConfig } from 'prettier'
import { createProgram } from '../cli/program.js'
import { runnableCommands } from '../cli/variables.js'
import { startTestServer } from '../server/testing.js'

const cell = (text) =>
  text.replaceAll('|', '\\|').replace(/\S*(:\/\/|\{")\S*/g, '`$&`')

const fullName = (command) =>
  command ? [...fullName(command.parent), command.name()] : []

function describeCommand(command) {
  const rows = command.options.map(
    ({ flags, envVar, description, defaultValue, mandatory }) => {
      const note = mandatory
        ? ' (required)'
        : defaultValue === undefined
          ? ''
          : ` (default: ${defaultValue})`
      return `| \`${cell(flags)}\` | \`${envVar}\` | ${cell(description + note)} |`
    }
  )
  const sentence = (text) => `${text[0].toUpperCase()}${text.slice(1)}.`
  const operands = command.registeredArguments.map(
    (each) => `\`${each.name()}\` is ${each.description}.`
  )
  return [
    `## ${[...fullName(command), ...command.registeredArguments.map((each) => each.name().toUpperCase())].join(' ')}`,
    [sentence(command.description()), ...operands].join(' '),
    rows.length &&
      ['| Option | Variable | Meaning |', '|-|-|-|', ...rows].join('\n')
  ]
    .filter(Boolean)
    .join('\n\n')
}

const COMMANDS_INTRO = `# Commands

Every option can be set by its variable instead, which also keeps a password off the command line. A switch's variable takes \`true\` or \`false\`; \`SMARTCAM_CAMERA\` takes one source a line. \`FFMPEG_PATH\` names an ffmpeg that is not on \`PATH\`.`

/** A map from each page's path to its text. */
export async function referencePages(t) {
  const server = await startTestServer(t)
  const pages = {
    'docs/reference/commands.md': [
      COMMANDS_INTRO,
      ...runnableCommands(createProgram()).map(describeCommand)
    ].join('\n\n'),
    'docs/openapi.yaml': server.app.swagger({ yaml: true })
  }
  for (const [filepath, text] of Object.entries(pages))
    pages[filepath] = await format(text, {
      ...(await resolveConfig(filepath)),
      filepath
    })
  return pages
}
