import i18n from 'src/i18n'
import { z } from 'zod'

// 10.0.2.2 is the computer that an Android emulator runs on.
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]', '10.0.2.2']

const withScheme = (text) =>
  /^[a-z]+:\/\//i.test(text) ? text : `https://${text}`

function isEncryptedOrLocal(address) {
  const { protocol, hostname } = new URL(address)
  return protocol === 'https:' || LOOPBACK.includes(hostname)
}

/** Whatever was typed or pasted, reduced to the server's origin. */
export const ServerAddress = z
  .string()
  .trim()
  .transform(withScheme)
  .pipe(
    z.url({ protocol: /^https?$/, error: () => i18n.t('auth.server.format') })
  )
  .transform((address) => new URL(address).origin)
  .refine(isEncryptedOrLocal, { error: () => i18n.t('auth.server.plain') })
