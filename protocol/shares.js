import { z } from 'zod'
import { Contact } from './accounts.js'
import { MAX_CAMERAS } from './cameras.js'
import { Id, Time } from './fields.js'

/** People that one camera can be shared with, counting open invitations. */
export const MAX_SHARES = 100

export const ShareBody = z.object({ inviteeContact: Contact })

/** `cameraIds` limits the invitation to some of the group's cameras. */
export const GroupShareBody = ShareBody.extend({
  cameraIds: z.array(Id).min(1).max(MAX_CAMERAS).optional()
})

export const Share = z.object({
  id: Id,
  cameraId: Id,
  ownerId: Id,
  inviteeContact: z.string(),
  /** Null until accepted, so that an invitation says nothing of who has an account. */
  inviteeId: Id.nullable(),
  status: z.enum(['pending', 'accepted', 'declined', 'revoked']),
  createdAt: Time
})

/** A share as its owner sees it. `groupId` is the group that it was shared as part of. */
export const OwnShare = Share.extend({ groupId: Id.nullable() })

/** One invitation, under the id of its first share. An answer covers all its `cameras`. */
export const Invite = Share.extend({
  ownerName: z.string(),
  groupName: z.string().nullable(),
  cameras: z.array(z.object({ id: Id, name: z.string() }))
})

export const isLiveShare = ({ status }) =>
  status === 'pending' || status === 'accepted'
