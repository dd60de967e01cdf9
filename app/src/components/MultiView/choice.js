import { membersOf } from 'protocol'
import { ALL, NO_GROUP } from 'src/components/Home/tabs'

// What Multi-View shows is `{source, cameraIds}`. The source is this, or the key of a tab on Home.
export const BY_HAND = 'hand'
export const TILES = 4

/** The choice without the cameras and groups that the user no longer has. */
export function currentChoice(choice, { cameras, groups }) {
  const sources = [NO_GROUP, BY_HAND, ...groups.map(({ id }) => id)]
  return {
    source: sources.includes(choice?.source) ? choice.source : ALL,
    cameraIds: cameras
      .map(({ id }) => id)
      .filter((id) => choice?.cameraIds?.includes(id))
  }
}

export function camerasOf({ source, cameraIds }, arrangement) {
  if (source === ALL) return arrangement.cameras
  if (source === BY_HAND)
    return arrangement.cameras.filter(({ id }) => cameraIds.includes(id))
  return membersOf(arrangement, source === NO_GROUP ? null : source)
}
