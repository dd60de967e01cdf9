import assert from 'node:assert/strict'
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import { dirname, join } from 'node:path'
import test from 'node:test'
import { createProgram } from '../cli/program.js'
import { referencePages } from './reference.js'
import { ROOT } from './programs.js'

const read = (path) => readFileSync(join(ROOT, path), 'utf8')
const manual = readdirSync(join(ROOT, 'docs'), { recursive: true })
  .filter((name) => name.endsWith('.md'))
  .map((name) => `docs/${name}`)
const pages = ['README.md', 'app/README.md', 'server/README.md', ...manual]
const { commands } = createProgram()

test('the reference pages match the code', async (t) => {
  for (const [path, text] of Object.entries(await referencePages(t)))
    assert.ok(read(path) === text, `${path} is out of date. Run: npm run docs`)
})

test('every option has a variable and a description', () => {
  for (const option of commands.flatMap((command) => command.options))
    assert.ok(option.envVar && option.description, option.flags)
})

test('every link leads somewhere, and the README lists every page', () => {
  const anchorsOf = (path) =>
    [...read(path).matchAll(/^#+ (.*)/gm)].map(([, title]) =>
      title
        .toLowerCase()
        .replace(/[^\w -]/g, '')
        .replaceAll(' ', '-')
    )
  for (const page of pages)
    for (const [, file, anchor] of read(page).matchAll(
      /(?:\]\(|src=")(?!https?:)([^)"#]*)#?([^)"]*)/g
    )) {
      const target = file ? join(dirname(page), file) : page
      assert.ok(existsSync(join(ROOT, target)), `${page} links to ${file}`)
      if (anchor)
        assert.ok(
          anchorsOf(target).includes(anchor),
          `${page} links to ${file}#${anchor}`
        )
    }
  for (const page of manual)
    assert.ok(read('README.md').includes(`(${page})`), page)
})

test('every row of a table has as many cells as its heading', () => {
  const cellsIn = (row) => row.split(/(?<!\\)\|/).length
  for (const page of pages)
    for (const table of read(page).match(/(^\|.*\n)+/gm) ?? []) {
      const [heading, ...rows] = table.trim().split('\n')
      for (const row of rows)
        assert.equal(cellsIn(row), cellsIn(heading), `${page}: ${row}`)
    }
})

test('every command in the manual uses options that exist', () => {
  for (const page of pages)
    for (const [line, name = 'serve', rest] of read(page).matchAll(
      /(?:\bsmartcam (\w+)|npm start --)( --[^`\n#]*)/g
    )) {
      const known =
        commands
          .find((command) => command.name() === name)
          ?.options.map(({ long }) => long) ?? []
      for (const flag of rest.match(/(?<= )--[\w-]+/g) ?? [])
        assert.ok([...known, '--help'].includes(flag), `${page}: ${line}`)
    }
})
