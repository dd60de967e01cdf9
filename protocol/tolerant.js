import { z } from 'zod'

/** What a value of an enum reads as when only a later release knows it. */
export const UNKNOWN = 'unknown'

function relax(schema, defaults) {
  const { type, shape, element, innerType, valueType } = schema.def
  switch (type) {
    case 'object':
      return z.object(
        Object.fromEntries(
          Object.entries(shape).map(([name, field]) => [
            name,
            tolerant(field, defaults?.[name])
          ])
        )
      )
    case 'array':
      return z.array(tolerant(element))
    case 'record':
      return z.record(z.string(), tolerant(valueType))
    case 'nullable':
      return tolerant(innerType).nullable().default(null)
    case 'optional':
      return tolerant(innerType).optional()
    case 'default':
      return tolerant(innerType, defaults).default(schema.def.defaultValue)
    case 'enum':
      return schema.catch(defaults ?? UNKNOWN)
    case 'literal':
      return schema.values.size > 1 ? schema.catch(defaults ?? UNKNOWN) : schema
    default:
      return schema
  }
}

/**
 * A copy of `schema` for reading what another release sent or stored:
 *
 * - Fields that it does not know are left out, and lists may have any length.
 * - A nullable field that is missing reads as null.
 * - A field of `defaults` stands in for one that is missing or not understood.
 * - Otherwise, a value that an enum lacks reads as `UNKNOWN`.
 */
export function tolerant(schema, defaults) {
  const relaxed = relax(schema, defaults)
  return defaults === undefined ? relaxed : relaxed.catch(defaults)
}
