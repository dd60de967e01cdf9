import AsyncStorage from '@react-native-async-storage/async-storage'
import { Camera, Group, tolerant } from 'protocol'
import uuid from 'react-native-uuid'
import { api } from 'src/api/api'
import 'src/api/cameras'
import 'src/api/groups'
import { prefsChanged, readPrefs } from 'src/store/prefs'
import { selectToken, sessionRestored } from 'src/store/session'
import { showToast } from 'src/toasts'
import i18n from 'src/i18n'

/** The endpoints whose last reply is kept for offline use. */
export const CACHED_LISTS = { cameras: Camera.array(), groups: Group.array() }

const listOf = (name) => (state) =>
  selectToken(state) && state.api.queries[`${name}(undefined)`]?.data

const SELECTORS = {
  token: selectToken,
  prefs: (state) => state.prefs,
  cameras: listOf('cameras'),
  groups: listOf('groups')
}

const storageKey = (name) => `smartcam.${name}`

// A value that is missing or damaged only costs a sign-in or a reload.
const read = (name) =>
  AsyncStorage.getItem(storageKey(name))
    .then(JSON.parse)
    .catch(() => null)

const write = (name, value) =>
  (value
    ? AsyncStorage.setItem(storageKey(name), JSON.stringify(value))
    : AsyncStorage.removeItem(storageKey(name))
  ).catch(() =>
    showToast({
      id: 'storage',
      tone: 'error',
      title: i18n.t('common.errors.storage')
    })
  )

async function cachedLists() {
  const entries = []
  for (const [endpointName, schema] of Object.entries(CACHED_LISTS)) {
    const { data: value } = tolerant(schema).safeParse(await read(endpointName))
    if (value) entries.push({ endpointName, value })
  }
  return entries
}

function saveChanges(store) {
  const saved = {}
  const save = () => {
    for (const [name, select] of Object.entries(SELECTORS)) {
      const value = select(store.getState())
      if (value !== saved[name]) write(name, value)
      saved[name] = value
    }
  }
  save()
  store.subscribe(save)
}

/** Loads the token, prefs and lists from the phone, and saves each change from then on. */
export async function persist(store) {
  const [token, stored, lists] = await Promise.all([
    read('token'),
    read('prefs'),
    cachedLists()
  ])
  const prefs = readPrefs(stored)
  store.dispatch(
    prefsChanged({ ...prefs, deviceId: prefs.deviceId ?? uuid.v4() })
  )
  if (token) store.dispatch(api.util.upsertQueryEntries(lists))
  store.dispatch(sessionRestored(token))
  saveChanges(store)
}
