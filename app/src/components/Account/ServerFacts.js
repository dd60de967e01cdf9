import { useTranslation } from 'react-i18next'
import { useInfoQuery } from 'src/api/account'
import { useServer } from 'src/api/client'
import { Row, Section } from 'src/components'

function formatSize(bytes) {
  const [unit, size] = bytes >= 2 ** 30 ? ['GB', 2 ** 30] : ['MB', 2 ** 20]
  return `${Number((bytes / size).toFixed(1)).toLocaleString()} ${unit}`
}

export default function ServerFacts() {
  const { t } = useTranslation()
  const { origin } = useServer()
  const { data: info } = useInfoQuery()
  return (
    <Section title={t('account.server')}>
      <Row title={t('account.address')} value={origin} />
      {info && (
        <>
          <Row
            title={t('account.retention')}
            description={t('account.retentionRule', {
              count: info.retention.days,
              size: formatSize(info.retention.bytes)
            })}
          />
          <Row title={t('account.version')} value={info.version} />
        </>
      )}
    </Section>
  )
}
