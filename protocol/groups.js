import { z } from 'zod'
import { Id, Time, visibleName } from './fields.js'

export const GroupName = visibleName(20)

export const Group = z.object({
  id: Id,
  ownerId: Id,
  name: z.string(),
  icon: z.string(),
  cameraIds: z.array(Id),
  snoozedUntil: Time.nullable()
})
