import auth from 'src/locales/en/auth'
import common from 'src/locales/en/common'
import detection from 'src/locales/en/detection'
import events from 'src/locales/en/events'
import firmware from 'src/locales/en/firmware'
import groups from 'src/locales/en/groups'
import home from 'src/locales/en/home'
import multiView from 'src/locales/en/multiView'
import sharing from 'src/locales/en/sharing'
import shell from 'src/locales/en/shell'

export default {
  auth,
  common,
  detection,
  events,
  firmware,
  groups,
  home,
  multiView,
  sharing,
  shell
}
