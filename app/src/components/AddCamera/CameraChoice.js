import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import { Button, ChoiceRow, Icon, Row, Section } from 'src/components'
import { hasFailed, withStatus } from 'src/components/AddCamera/setupState'

export function AnswerMark({ answer }) {
  if (answer.status === 'added')
    return <Icon as={CircleCheck} color="success" />
  if (hasFailed(answer)) return <Icon as={CircleAlert} color="error" />
  return <Icon as={Ellipsis} color="muted" />
}

/** Lists every camera that got the message; the user adds those that they want. */
export default function CameraChoice({ setup: { state, dispatch } }) {
  const { t } = useTranslation()
  const { answers } = state
  const [unticked, setUnticked] = useState({})
  const serials = withStatus(answers, 'connected', 'adding')
    .map(({ serial }) => serial)
    .filter((serial) => !unticked[serial])
  const finishing = !serials.length && withStatus(answers, 'added').length > 0

  function row(answer) {
    const { serial, tag, status, error } = answer
    const texts = {
      title: t('setup.several.camera', { tag }),
      description: error ? messageOf(error) : t(`setup.statuses.${status}`)
    }
    if (status !== 'connected')
      return (
        <Row
          key={serial ?? tag}
          {...texts}
          mark={<AnswerMark answer={answer} />}
        />
      )
    return (
      <ChoiceRow
        key={serial}
        multiple
        {...texts}
        checked={!unticked[serial]}
        onPress={() =>
          setUnticked({ ...unticked, [serial]: !unticked[serial] })
        }
      />
    )
  }

  return (
    <>
      <Section
        title={t('setup.several.title')}
        description={t('setup.several.description')}
      >
        {answers.length ? (
          answers.map(row)
        ) : (
          <Row title={t('setup.several.none')} />
        )}
      </Section>
      <Button
        label={
          finishing
            ? t('common.continue')
            : t('setup.several.add', { count: serials.length })
        }
        disabled={!serials.length && !finishing}
        loading={state.step === 'adding'}
        onPress={() => dispatch({ type: 'confirmed', serials })}
      />
    </>
  )
}
