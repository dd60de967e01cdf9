import account from 'src/locales/en/account'
import alerts from 'src/locales/en/alerts'
import auth from 'src/locales/en/auth'
import cameraSettings from 'src/locales/en/cameraSettings'
import common from 'src/locales/en/common'
import detection from 'src/locales/en/detection'
import events from 'src/locales/en/events'
import firmware from 'src/locales/en/firmware'
import forwarding from 'src/locales/en/forwarding'
import groups from 'src/locales/en/groups'
import home from 'src/locales/en/home'
import ipCamera from 'src/locales/en/ipCamera'
import kinds from 'src/locales/en/kinds'
import live from 'src/locales/en/live'
import modes from 'src/locales/en/modes'
import multiView from 'src/locales/en/multiView'
import setup from 'src/locales/en/setup'
import sharing from 'src/locales/en/sharing'
import shell from 'src/locales/en/shell'

export default {
  account,
  alerts,
  auth,
  cameraSettings,
  common,
  detection,
  events,
  firmware,
  forwarding,
  groups,
  home,
  ipCamera,
  kinds,
  live,
  modes,
  multiView,
  setup,
  sharing,
  shell
}
