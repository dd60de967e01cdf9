import { endBinding } from '../cameras/unbinding.js'
import { deleteRows, findRows, findValues } from '../database/rows.js'
import { signedOut } from '../http/errors.js'
import { schedulePurge } from '../storage/purge.js'
import { userById } from './users.js'

/** Returns `deleteAccount(user)`, which unbinds the user's cameras and erases everything of theirs. */
export const createAccountDeletion =
  ({ db, access, phones, storage, unbinding }) =>
  async (user) => {
    const { ended, owners } = await db.transaction().execute(async (trx) => {
      if (!(await userById(trx, user.id))) throw signedOut()
      const cameras = await findRows(trx, 'cameras', { ownerId: user.id })
      const ended = []
      for (const camera of cameras)
        ended.push(await endBinding(trx, camera, { keepEvents: false }))

      const theirs = { inviteeHash: user.contactHash }
      const shared = await findValues(trx, 'shares', 'cameraId', theirs)
      const owners = await findValues(trx, 'cameras', 'ownerId', { id: shared })
      await deleteRows(trx, 'shares', theirs)

      await schedulePurge(trx, user.id)
      await deleteRows(trx, 'attempts', { contactHash: user.contactHash })
      await deleteRows(trx, 'users', { id: user.id })
      return { ended, owners }
    })
    await access.recheck([user.id])
    for (const binding of ended) await unbinding.finishUnbinding(binding)
    storage.purge()
    phones.changed(owners, ['shares'])
  }
