import { z } from 'zod'
import { Contact } from './accounts.js'
import { MAX_CAMERAS } from './cameras.js'
import { Id, InvitationSecret, Time } from './fields.js'

/** People that one camera can be shared with, counting open invitations. */
export const MAX_SHARES = 100
export const LINK_LIFE_MS = 7 * 86_400_000

/** A guest watches and gets alerts, but cannot talk and sees nothing from before the invitation. */
export const Role = z.enum(['family', 'guest'], 'The role is family or guest.')

/** A field that is left out stays as it is. A new share is for family, with no end. */
export const ShareTerms = z
  .object({
    role: Role,
    until: Time.refine(
      (time) => Date.parse(time) > Date.now(),
      'Choose an end that is still to come.'
    ).nullable()
  })
  .partial()

/** `inviteeId` names someone who already has one of the caller's cameras, whatever their contact. */
export const ShareBody = ShareTerms.extend({
  inviteeContact: Contact,
  inviteeId: Id.optional()
})

/** `cameraIds` limits the invitation to some of the group's cameras. */
export const GroupShareBody = ShareBody.extend({
  cameraIds: z.array(Id).min(1).max(MAX_CAMERAS).optional()
})

const terms = { role: Role.default('family'), until: Time.nullable() }

export const Share = z.object({
  id: Id,
  cameraId: Id,
  ownerId: Id,
  inviteeContact: z.string(),
  /** Null until accepted, so that an invitation says nothing of who has an account. */
  inviteeId: Id.nullable(),
  /** `revoked` too once `until` has passed. */
  status: z.enum(['pending', 'accepted', 'declined', 'revoked']),
  ...terms,
  createdAt: Time
})

/** A share as its owner sees it. `groupId` is the group that it was shared as part of. */
export const OwnShare = Share.extend({
  groupId: Id.nullable(),
  inviteeName: z.string().nullable(),
  /** The secret in its link, the link, and its end. All null once it is used or has expired. */
  invitation: z.string().nullable(),
  invitationUrl: z.string().nullable(),
  invitationUntil: Time.nullable()
})

const offer = {
  ownerName: z.string(),
  groupName: z.string().nullable(),
  cameras: z.array(z.object({ id: Id, name: z.string() }))
}

/** One invitation, under the id of its first share. An answer covers all its `cameras`. */
export const Invite = Share.extend(offer)

export const LinkBody = z.object({ invitation: InvitationSecret })

/** What a link offers to whoever holds it. */
export const LinkOffer = z.object({
  ...offer,
  ...terms,
  inviteeContact: z.string()
})

export const isLiveShare = ({ status }) =>
  status === 'pending' || status === 'accepted'

/** One owner's shares by person: a list for each account, or for each contact that has none here. */
export function sharesByPerson(shares) {
  const accountOf = new Map(
    shares
      .filter(({ inviteeId }) => inviteeId)
      .map(({ inviteeContact, inviteeId }) => [inviteeContact, inviteeId])
  )
  const people = new Map()
  for (const share of shares) {
    const { inviteeId, inviteeContact } = share
    const key = inviteeId ?? accountOf.get(inviteeContact) ?? inviteeContact
    if (!people.has(key)) people.set(key, [])
    people.get(key).push(share)
  }
  return [...people.values()]
}
