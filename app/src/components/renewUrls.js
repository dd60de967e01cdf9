/** Query options for replies with pictures: their URLs last fifteen minutes, and a screen may stay open for days. */
export const RENEW_URLS = { pollingInterval: 5 * 60_000 }
