import { useTranslation } from 'react-i18next'
import { Note, SettingsButton } from 'src/components'
import { openSettings } from 'src/platform/permissions'

export default function TalkProblem({ problem }) {
  const { t } = useTranslation()
  if (problem !== 'denied')
    return <Note tone="warning">{t(`live.talk.${problem}`)}</Note>
  return (
    <Note
      tone="warning"
      title={t('live.talk.denied')}
      action={openSettings && <SettingsButton />}
    >
      {t(openSettings ? 'live.talk.deniedPhone' : 'live.talk.deniedBrowser')}
    </Note>
  )
}
