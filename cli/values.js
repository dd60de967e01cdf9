// Each function reads what someone typed for an option, or refuses it with the remedy.
import { existsSync } from 'node:fs'
import { isIP } from 'node:net'
import { join } from 'node:path'
import { InvalidArgumentError } from 'commander'
import { UserError, isInTheClear } from '#protocol'

function insist(condition, message) {
  if (!condition) throw new InvalidArgumentError(message)
}

export const lowerCase = (text) => text.trim().toLowerCase()

export const oneOf = (choices) => (text) => {
  insist(
    choices.includes(lowerCase(text)),
    `Give one of ${choices.join(', ')}.`
  )
  return lowerCase(text)
}

export function port(text) {
  insist(
    /^\s*\d+\s*$/.test(text) && Number(text) <= 65535,
    'A port is a number from 0 to 65535.'
  )
  return Number(text)
}

export function positive(text) {
  insist(
    /^\s*\d*\.?\d+\s*$/.test(text) && Number(text) > 0,
    'Give a number above 0, such as 30 or 0.5.'
  )
  return Number(text)
}

export function host(text) {
  const name = lowerCase(text).replace(/^\[(.*)\]$/, '$1')
  insist(
    isIP(name) || /^[a-z0-9.-]*[a-z][a-z0-9.-]*$/.test(name),
    'Give an address alone, such as 0.0.0.0, with no scheme or port.'
  )
  return name
}

/** A server's address: scheme, host and port. */
export function origin(text) {
  const url = URL.canParse(text) && new URL(text)
  insist(
    url && /^https?:$/.test(url.protocol) && /^\/(app\/?)?$/.test(url.pathname),
    'Give an address with https:// and no path, such as https://192.168.1.20:8080.'
  )
  insist(
    !['0.0.0.0', '[::]'].includes(url.hostname),
    'Nobody can reach that address. Give the one that the server prints.'
  )
  insist(
    !isInTheClear(url),
    'Plain HTTP is for loopback only. Give an https:// address.'
  )
  return url.origin
}

function isRange(text) {
  const [, address, bits = 1] = /^([^/]*)(?:\/(\d+))?$/.exec(text) ?? []
  const maxBits = { 4: 32, 6: 128 }[isIP(address ?? '')]
  return bits > 0 && bits <= maxBits
}

export function proxies(text) {
  const list = text.split(',').map((item) => item.trim())
  insist(
    list.every(isRange),
    'Give addresses or ranges, such as 127.0.0.1 or 10.0.0.0/24.'
  )
  return list
}

/** A file or folder that may be made. Only a shell reads `~`; here it would name a new folder. */
export function path(text) {
  insist(/^[^~"']/.test(text), 'Write the path in full, with no ~ or quotes.')
  return text
}

export function builtApp(folder) {
  insist(
    ['index.html', 'assets'].every((name) => existsSync(join(folder, name))),
    'Give the folder of a built browser app, which holds index.html and assets.'
  )
  return folder
}

/** A / ? or # in a password ends the host early, and the rest would go to a stranger. */
const isCutShort = ({ pathname, search, hash }) =>
  (pathname + search + hash).includes('@')

function canDecode({ username, password }) {
  try {
    return Boolean(decodeURIComponent(`${username}:${password}`))
  } catch {
    return false
  }
}

/** For a URL that may hold a password, which commander's own message would quote. */
export const secretUrl = (flag, schemes) => (text) => {
  const url = URL.canParse(text) && new URL(text)
  if (
    url &&
    schemes.includes(url.protocol.slice(0, -1)) &&
    !isCutShort(url) &&
    canDecode(url)
  )
    return url.href
  const wanted = schemes.map((scheme) => `${scheme}://`).join(' or ')
  throw new UserError(
    `${flag} takes a URL that starts with ${wanted}. In a password, write / ? # % as %2F %3F %23 %25; after the host, write @ as %40.`
  )
}

/** The option may be repeated; its variable holds one value a line. */
export const many = (text, earlier = []) => [
  ...earlier,
  ...text.split(/\r?\n/).filter((line) => line.trim())
]
