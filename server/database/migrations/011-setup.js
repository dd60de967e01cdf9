export async function up(db) {
  // `cameraKey` is sealed, and known from enrolment or the first connection. Only a stock camera has a `publicKey`.
  for (const column of ['cameraKey', 'publicKey'])
    await db.schema.alterTable('devices').addColumn(column, 'text').execute()
  // Sealed JSON that says which cameras a pairing is for. With null, it is for any.
  await db.schema.alterTable('pairings').addColumn('scope', 'text').execute()
}
