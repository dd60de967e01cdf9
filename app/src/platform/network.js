import NetInfo from '@react-native-community/netinfo'

// By default NetInfo polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Calls `handler` when the phone loses, gains or changes its network. Returns the way to stop. */
export function onNetworkChange(handler) {
  let last
  return NetInfo.addEventListener(({ type }) => {
    if (last && type !== last) handler()
    last = type
  })
}
