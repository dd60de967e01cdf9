const hexOf = (ssid) => Buffer.from(ssid).toString('hex').toUpperCase()

/** Whether the scan shows this network under its name. */
export const isListed = (scan, ssid) =>
  scan.some((line) => line.startsWith(`${hexOf(ssid)}:`))

/**
 * How to join a network, from the lines of `nmcli -t -f SSID-HEX,SECURITY device
 * wifi list`. Gives `{keyManagement}` (null for an open network), or
 * `{refusal}` when trying is pointless. Names are compared as hex, which
 * spares them nmcli's quoting.
 */
export function chooseSecurity(scan, { ssid, password }) {
  const points = scan.map((line) => line.split(':'))
  const named = points.filter(([name]) => name === hexOf(ssid))
  // A hidden network that missed the probe for its name is listed without one.
  const candidates =
    named.length > 0 ? named : points.filter(([name]) => /^(00)*$/.test(name))
  const modes = candidates
    .map(([, security = '']) => security.split(' '))
    .filter((words) => !words.includes('802.1X') && !words.includes('WEP'))
    .flat()
  const offers = (...wantedModes) =>
    modes.some((mode) => wantedModes.includes(mode))

  if (password === '') {
    if (offers('', 'OWE-TM')) return { keyManagement: null }
    if (offers('OWE')) return { keyManagement: 'owe' }
  } else {
    // Only WPA3 allows fewer than 8 characters. An open network of the same name is never joined.
    if (offers('WPA1', 'WPA2') && Buffer.byteLength(password) >= 8)
      return { keyManagement: 'wpa-psk' }
    if (offers('WPA3')) return { keyManagement: 'sae' }
  }
  return {
    refusal:
      named.length > 0 && modes.length > 0 ? 'wrong-password' : 'not-found'
  }
}
