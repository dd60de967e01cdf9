import { foldName } from 'protocol'
import { stateOf } from 'src/components/Home/cameraState'

// A tab's key is one of these or a group's id. Multi-View takes the same keys.
export const ALL = 'all'
export const NO_GROUP = 'none'

function tab(key, cameras, group = null) {
  const counts = {
    unseen: 0,
    offline: 0,
    noVideo: 0,
    off: 0,
    notRecording: 0,
    quiet: 0,
    alert: 0
  }
  for (const camera of cameras) {
    counts[stateOf(camera)]++
    counts.unseen += camera.unseenAlerts
  }
  return { key, group, cameras, counts }
}

/** "All", the groups in order, then "No group" when it would differ from "All" and hold something. */
export function tabsOf({ groups, cameras }) {
  const members = new Map(groups.map(({ id }) => [id, []]))
  const ungrouped = []
  for (const camera of cameras)
    (members.get(camera.groupId) ?? ungrouped).push(camera)
  const tabs = [
    tab(ALL, cameras),
    ...groups.map((group) => tab(group.id, members.get(group.id), group))
  ]
  if (ungrouped.length > 0 && ungrouped.length < cameras.length)
    tabs.push(tab(NO_GROUP, ungrouped))
  return tabs
}

// Accents are left out, since people leave them out when they search.
const searchable = (text) =>
  foldName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")

/** The cameras whose names hold every word of `text`. */
export function searchCameras(cameras, text) {
  const words = searchable(text).split(' ')
  return cameras.filter((camera) => {
    const name = searchable(camera.name)
    return words.every((word) => name.includes(word))
  })
}

export const tabName = ({ key, group }, t) =>
  group?.name ?? t(key === ALL ? 'home.all' : 'groups.noGroup')
