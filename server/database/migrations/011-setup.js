import { addColumn } from '../columns.js'

export async function up(db) {
  // `cameraKey` is sealed, and known from enrolment or the first connection. Only a stock camera has a `publicKey`.
  for (const column of ['cameraKey', 'publicKey'])
    await addColumn(db, 'devices', column, 'text')
  // Sealed JSON that says which cameras a pairing is for. With null, it is for any.
  await addColumn(db, 'pairings', 'scope', 'text')
}
