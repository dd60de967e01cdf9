import accounts from './accounts/index.js'
import cameras from './cameras/index.js'
import diagnostics from './diagnostics/index.js'
import pages from './http/pages.js'
import pairings from './pairings/index.js'

/** The server's resources. Each is a Fastify plugin. */
export const modules = [pages, accounts, diagnostics, pairings, cameras]
