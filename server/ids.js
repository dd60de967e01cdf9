import { randomBytes } from 'node:crypto'

export const newId = () => randomBytes(12).toString('hex')
export const isoTime = (ms) => new Date(ms).toISOString()
