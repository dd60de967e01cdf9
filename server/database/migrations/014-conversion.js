import { addColumn } from '../columns.js'

export async function up(db) {
  // For a clip, what it takes to show it (see events/formats.js), its length and whether it has sound.
  // All are null for older clips.
  await addColumn(db, 'objects', 'needs', 'text')
  await addColumn(db, 'objects', 'durationMs', 'integer')
  await addColumn(db, 'objects', 'hasSound', 'integer')
}
