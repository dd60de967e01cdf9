import auth from 'src/locales/en/auth'
import common from 'src/locales/en/common'
import detection from 'src/locales/en/detection'
import events from 'src/locales/en/events'
import shell from 'src/locales/en/shell'

export default {
  auth,
  common,
  detection,
  events,
  shell
}
