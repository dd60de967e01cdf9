import { XMLParser } from 'fast-xml-parser'

const LISTS = ['ProbeMatch', 'Profiles', 'Service']

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  ignoreAttributes: (name) => name !== 'token',
  attributeNamePrefix: '',
  isArray: (name) => LISTS.includes(name)
})

/** The Body of a SOAP message, without namespaces; null for anything else. */
export function readBody(xml) {
  // SOAP forbids these, and they could define entities that expand without end.
  if (/<!DOCTYPE/i.test(xml)) return null
  try {
    return parser.parse(xml).Envelope?.Body || null
  } catch {
    return null
  }
}

/** A device's text as one short line. Whatever is not text gives ''. */
export const textOf = (value, max = 2000) =>
  typeof value === 'string'
    ? value
        .replace(/[\p{Cc}\p{Cf}\u2028\u2029]/gu, ' ')
        .trim()
        .slice(0, max)
        .toWellFormed()
    : ''

export const escapeXml = (text) =>
  text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`)

export const envelope = (header, body) =>
  `<?xml version="1.0" encoding="UTF-8"?><s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope" xmlns:tt="http://www.onvif.org/ver10/schema"><s:Header>${header}</s:Header><s:Body>${body}</s:Body></s:Envelope>`

/** A device's identity, as discovery and GetEndpointReference spell it in their different ways. */
export const deviceIdOf = (value) =>
  textOf(value, 200)
    .toLowerCase()
    .replace(/^(urn:)?uuid:/, '')
