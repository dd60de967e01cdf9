import { z } from 'zod'
import { MAX_CAMERAS } from './cameras.js'
import { Id, Time, visibleName } from './fields.js'
import { DEFAULT_MODES, GroupModes } from './modes.js'

export const MAX_GROUPS = 100

export const GROUP_ICONS = [
  'folder',
  'house',
  'door',
  'sofa',
  'kitchen',
  'bed',
  'baby',
  'garden',
  'car',
  'garage',
  'office',
  'pets',
  'gate',
  'shop',
  'farm',
  'building'
]

/** Equal for two names that differ only in case, Unicode form, spacing or invisible marks. */
export const foldName = (name) =>
  name
    .normalize('NFKC')
    // Lower, upper and lower case again gives ß, ẞ and SS one spelling.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC')
    // The lower case of İ keeps its dot as a mark of its own.
    .replace(/i\u0307/g, 'i')
    .replace(/\p{Cf}|\ufe0f/gu, '')
    .replace(/\s+/g, ' ')
    .trim()

const BUILT_IN_TABS = ['all', 'no group']

export const GroupName = visibleName(20).refine(
  (name) => !BUILT_IN_TABS.includes(foldName(name)),
  '“All” and “No group” are tabs on Home already. Choose another name.'
)

const GroupIcon = z.enum(GROUP_ICONS, 'Choose one of the listed icons.')

const distinctIds = (max, things) =>
  z
    .array(Id, `Send a list of ${things}.`)
    .max(max, `Send at most ${max} ${things}.`)
    .refine(
      (ids) => new Set(ids).size === ids.length,
      `Name each of the ${things} once.`
    )
const CameraIds = distinctIds(MAX_CAMERAS, 'cameras')

const SNOOZE_FORM =
  'Give the end of the snooze with its zone, such as 2030-06-01T07:00+02:00.'
// A later time has no four-digit year in UTC, and so cannot be given back.
const LAST_TIME = Date.parse('9999-12-31T23:59:59.999Z')

/** Accepts a space for the T, missing seconds and +0100, by rewriting them as zod expects. */
const normalizeTime = (time) =>
  time
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')

const SnoozedUntil = z
  .string(SNOOZE_FORM)
  .trim()
  .overwrite(normalizeTime)
  .check(z.iso.datetime({ offset: true, error: SNOOZE_FORM, abort: true }))
  .refine(
    (time) => Date.parse(time) <= LAST_TIME,
    'End the snooze before the year 10000.'
  )
  .nullable()

export const Group = z.object({
  id: Id,
  ownerId: Id,
  name: z.string(),
  icon: z.string(),
  cameraIds: z.array(Id),
  snoozedUntil: Time.nullable(),
  /** They apply to the members that the group's owner owns. */
  modes: GroupModes.default(DEFAULT_MODES),
  /** The other person's group that this one came from, by invitation. */
  sourceId: Id.nullable()
})

/** With `id`, `position` and `sourceId`, this also puts a deleted group back as it was. */
export const GroupBody = z.strictObject({
  id: z.uuid('A group id is a UUID.').toLowerCase().optional(),
  name: GroupName,
  icon: GroupIcon.optional(),
  cameraIds: CameraIds.optional(),
  snoozedUntil: SnoozedUntil.optional(),
  modes: GroupModes.partial().optional(),
  sourceId: Id.nullable().optional(),
  position: z.int().min(0).optional()
})

export const GroupPatch = GroupBody.omit({
  id: true,
  position: true,
  sourceId: true
}).partial()

/** A snooze of all the user's cameras. */
export const Snooze = z.object({ snoozedUntil: Time.nullable() })
export const SnoozeBody = z.strictObject({ snoozedUntil: SnoozedUntil })

export const GroupOrderBody = z.strictObject({
  groupIds: distinctIds(MAX_GROUPS, 'groups')
})
export const CameraOrderBody = z.strictObject({ cameraIds: CameraIds })
export const MoveCamerasBody = z.strictObject({
  cameraIds: CameraIds,
  groupId: Id.nullable()
})

export const GroupDetectionBody = z.strictObject({
  enabled: z.boolean('Say whether detection is on: enabled is true or false.')
})

/** `waiting`: saved, and the camera takes it when it is back online. */
export const GroupDetectionResult = z.object({
  cameraId: Id,
  result: z.enum(['applied', 'waiting', 'not-owner'])
})

export const isSnoozed = ({ snoozedUntil }, now) =>
  Boolean(snoozedUntil) && Date.parse(snoozedUntil) > now
