import { DateTime } from 'luxon'

const MAX_NAME_BYTES = 150
// What file systems refuse, and what shells and file URLs would read as syntax.
const UNSAFE = /[\p{Cc}\\/:*?"<>|%#$`;&\s]+/gu

/** Such as `Nana's Porch 2026-03-07 23.05.41.mp4`, in the camera's own time. */
export function clipFileName(cameraName, startedAt, zone) {
  const characters = [...cameraName.replace(UNSAFE, ' ').replace(/^[ .-]+/, '')]
  while (Buffer.byteLength(characters.join('')) > MAX_NAME_BYTES)
    characters.pop()
  const time = DateTime.fromMillis(startedAt, { zone, locale: 'en' }).toFormat(
    'yyyy-MM-dd HH.mm.ss'
  )
  return `${characters.join('').trim() || 'Clip'} ${time}.mp4`
}
