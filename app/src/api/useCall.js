import { useDispatch } from 'react-redux'

/**
 * `call(endpoint, argument)` runs a mutation and gives its reply, or throws its
 * error. The store keeps neither, which suits passwords.
 */
export function useCall() {
  const dispatch = useDispatch()
  return (endpoint, argument) =>
    dispatch(endpoint.initiate(argument, { track: false })).unwrap()
}
