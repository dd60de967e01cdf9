import { isLiveShare } from 'protocol'

/** The people that a group has been shared with. */
export const groupContacts = (shares, groupId) => [
  ...new Set(
    shares
      .filter((share) => share.groupId === groupId && isLiveShare(share))
      .map((share) => share.inviteeContact)
  )
]

/**
 * For each person who has the group, the user's own `cameras` that they were never
 * offered. A share that was revoked or declined is a decision, and is not asked again.
 */
export function shareGaps(shares, groupId, cameras) {
  const offered = new Set(
    shares.map((share) => `${share.cameraId} ${share.inviteeContact}`)
  )
  return groupContacts(shares, groupId)
    .map((contact) => ({
      contact,
      cameras: cameras.filter(
        ({ id, shared }) => !shared && !offered.has(`${id} ${contact}`)
      )
    }))
    .filter((gap) => gap.cameras.length > 0)
}
