import { clockOf, dayOf, formatClock, formatDay } from 'src/dates'
import i18n from 'src/i18n'

/** An end at midnight is told as its last day. */
export function formatEnd(time) {
  const clock = clockOf(new Date(time))
  return clock === '00:00'
    ? formatDay(dayOf(Date.parse(time) - 1))
    : `${formatDay(dayOf(time))}, ${formatClock(clock)}`
}

/** Such as "Guest until Wed, 13 Jan 2027". */
export function describeTerms({ role, until }) {
  const name = i18n.t(`sharing.roles.${role}`)
  return until
    ? i18n.t('sharing.roleUntil', { role: name, end: formatEnd(until) })
    : name
}

/** The owner did not revoke it: its time ran out. */
const hasRunOut = ({ status, until }) => status === 'revoked' && Boolean(until)

export const describeStatus = (share) =>
  hasRunOut(share)
    ? i18n.t('sharing.ended', { end: formatEnd(share.until) })
    : i18n.t(`sharing.status.${share.status}`)

/** What the owner has revoked is gone from their lists. */
export const isListed = (share) =>
  share.status !== 'revoked' || hasRunOut(share)
