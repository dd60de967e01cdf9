import { z } from 'zod'

/**
 * Everything that a camera can detect.
 *
 * - `type`: the type of event that it raises, and the switch that turns it on.
 * - `label`: what it adds to the event's `labels`. Plain motion adds nothing.
 * - `rank`: when several occur in one event, the highest names and pictures it.
 *   Among equals, the first to occur stays.
 * - `onByDefault`: how a new camera's switch is set. Only a type has a switch.
 *
 * A new kind needs a row here and an entry in these places:
 * - camera/detect/detectors.js, to report it; or, if the person model can name it,
 *   its classes in camera/detect/model/outputs.js and its scores in sensitivity.js;
 * - app/src/components/Events/kinds.js, for its icon and colour;
 * - app/src/locales/en/kinds.js, for its words.
 * Its `noun` is what the server calls it in mail and other messages.
 */
export const DETECTION_KINDS = {
  motion: { type: 'motion', noun: 'Motion', rank: 0, onByDefault: true },
  human: {
    type: 'human',
    label: 'person',
    noun: 'Person',
    rank: 3,
    onByDefault: true
  },
  vehicle: { type: 'motion', label: 'vehicle', noun: 'Vehicle', rank: 1 },
  animal: { type: 'motion', label: 'animal', noun: 'Animal', rank: 2 },
  sound: {
    type: 'sound',
    label: 'sound',
    noun: 'Sound',
    rank: 0,
    onByDefault: false
  }
}

const KINDS = Object.keys(DETECTION_KINDS)
const TYPES = KINDS.filter((kind) => DETECTION_KINDS[kind].type === kind)
const LABELS = KINDS.flatMap((kind) => DETECTION_KINDS[kind].label ?? [])

const oneOf = (name, values) =>
  z.enum(
    values,
    `The ${name} is ${values.slice(0, -1).join(', ')} or ${values.at(-1)}.`
  )

export const EventType = oneOf('type', TYPES)
export const EventLabel = oneOf('label', LABELS)

/** An object with one field for each event type, such as a camera's switches. */
export const byEventType = (valueOf) =>
  Object.fromEntries(TYPES.map((type) => [type, valueOf(type)]))

export const DETECTION_OFF = byEventType(() => false)

/** A kind from a newer release ranks lowest. */
export const rankOf = (kind) => DETECTION_KINDS[kind]?.rank ?? 0

export const outranks = (kind, other) => rankOf(kind) > rankOf(other)

export const kindOfLabel = (label) =>
  KINDS.find((kind) => label && DETECTION_KINDS[kind].label === label)

/** The kind that names an event: the highest among its type and its labels. */
export const mainKind = ({ type, labels = [] }) =>
  labels
    .map(kindOfLabel)
    .reduce((best, kind) => (outranks(kind, best) ? kind : best), type)
