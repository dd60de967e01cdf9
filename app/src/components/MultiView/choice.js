import { membersOf } from 'protocol'

// What Multi-View shows is `{source, cameraIds}`. The source is one of these or a group's id.
export const ALL_CAMERAS = 'all'
export const BY_HAND = 'hand'
export const TILES = 4

/** The choice without the cameras and groups that the user no longer has. */
export function currentChoice(choice, { cameras, groups }) {
  const sources = [BY_HAND, ...groups.map(({ id }) => id)]
  return {
    source: sources.includes(choice?.source) ? choice.source : ALL_CAMERAS,
    cameraIds: cameras
      .map(({ id }) => id)
      .filter((id) => choice?.cameraIds?.includes(id))
  }
}

export function camerasOf({ source, cameraIds }, arrangement) {
  if (source === ALL_CAMERAS) return arrangement.cameras
  if (source === BY_HAND)
    return arrangement.cameras.filter(({ id }) => cameraIds.includes(id))
  return membersOf(arrangement, source)
}
