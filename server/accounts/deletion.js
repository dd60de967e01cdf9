import { endBinding } from '../cameras/unbinding.js'
import { deleteRows } from '../database/rows.js'
import { signedOut } from '../http/errors.js'
import { schedulePurge } from '../storage/purge.js'
import { userById } from './users.js'

/** Returns `deleteAccount(user)`, which unbinds the user's cameras and erases everything of theirs. */
export const createAccountDeletion =
  ({ db, access, phones, storage, unbinding }) =>
  async (user) => {
    const { ended, owners } = await db.transaction().execute(async (trx) => {
      if (!(await userById(trx, user.id))) throw signedOut()
      const cameras = await trx
        .selectFrom('cameras')
        .selectAll()
        .where('ownerId', '=', user.id)
        .execute()
      const ended = []
      for (const camera of cameras)
        ended.push(await endBinding(trx, camera, { keepEvents: false }))

      const invitations = await trx
        .deleteFrom('shares')
        .where('inviteeHash', '=', user.contactHash)
        .returning('cameraId')
        .execute()
      const cameraIds = ['', ...invitations.map(({ cameraId }) => cameraId)]
      const owners = await trx
        .selectFrom('cameras')
        .select('ownerId')
        .distinct()
        .where('id', 'in', cameraIds)
        .execute()

      await schedulePurge(trx, user.id)
      await deleteRows(trx, 'attempts', { contactHash: user.contactHash })
      await deleteRows(trx, 'users', { id: user.id })
      return { ended, owners: owners.map(({ ownerId }) => ownerId) }
    })
    await access.recheck([user.id])
    for (const binding of ended) await unbinding.finishUnbinding(binding)
    storage.purge()
    phones.changed(owners, ['shares'])
  }
