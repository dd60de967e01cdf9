import { z } from 'zod'
import { Contact } from './accounts.js'
import { Id, Time } from './fields.js'

export const ShareBody = z.object({ inviteeContact: Contact })

export const Share = z.object({
  id: Id,
  cameraId: Id,
  ownerId: Id,
  inviteeContact: z.string(),
  inviteeId: Id.nullable(),
  status: z.enum(['pending', 'accepted', 'declined', 'revoked']),
  createdAt: Time
})
