import { partOf, required } from '../columns.js'

export async function up(db) {
  // The cameras that the server runs itself. `secrets` is sealed JSON.
  await db.schema
    .createTable('ipCameras')
    .addColumn('serial', 'text', (column) =>
      partOf('devices.serial')(column).primaryKey()
    )
    .addColumn('name', 'text', (column) => required(column).unique())
    .addColumn('secrets', 'text', required)
    .execute()
}
