import { atHour } from 'src/dates'

/** Places times on a day from 0 to 1, by its true length of 23, 24 or 25 hours. */
export function scaleOf(day) {
  const [start, end] = [atHour(day, 0), atHour(day, 24)]
  return (time) => (new Date(time) - start) / (end - start)
}

/** The marker that starts nearest to `fraction` of the day. */
export function nearestMarker(markers, day, fraction) {
  const place = scaleOf(day)
  const distance = ({ startedAt }) => Math.abs(place(startedAt) - fraction)
  return markers.reduce((best, marker) =>
    distance(marker) < distance(best) ? marker : best
  )
}
