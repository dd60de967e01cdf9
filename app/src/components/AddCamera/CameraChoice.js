import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCamerasQuery } from 'src/api/cameras'
import { messageOf } from 'src/api/errors'
import { Button, ChoiceRow, Icon, Row, Section } from 'src/components'
import { hasFailed } from 'src/components/AddCamera/progress'

const MARKS = {
  joining: <Icon as={Ellipsis} color="muted" />,
  added: <Icon as={CircleCheck} color="success" />,
  failed: <Icon as={CircleAlert} color="error" />
}

/** Lists every camera that got the message; the user adds those that they want. */
export default function CameraChoice({ cameras, token, add, onAdded }) {
  const { t } = useTranslation()
  const { data: known = [] } = useCamerasQuery()
  const [unticked, setUnticked] = useState({})
  const [results, setResults] = useState({})
  const [adding, setAdding] = useState(false)

  // The server forgets a camera that it refused, but the reason has to stay.
  const refused = Object.values(results)
    .filter(({ error }) => error?.status === 409)
    .map(({ camera }) => camera)
  const rows = [
    ...cameras.filter(
      ({ tag }) => !refused.some((camera) => camera.tag === tag)
    ),
    ...refused
  ]
  const isOpen = (camera) =>
    camera.serial && !results[camera.serial]?.added && !refused.includes(camera)
  const chosen = rows.filter(
    (camera) => isOpen(camera) && !unticked[camera.serial]
  )
  const addedOf = (all) =>
    Object.values(all).flatMap(({ added }) => added ?? [])

  async function addChosen() {
    setAdding(true)
    const next = { ...results }
    for (const camera of chosen) {
      next[camera.serial] = await add({ serial: camera.serial, token }).then(
        (added) => ({ camera, added }),
        (error) => ({ camera, error })
      )
    }
    setResults(next)
    setAdding(false)
    if (chosen.every(({ serial }) => next[serial].added)) onAdded(addedOf(next))
  }

  function row(camera) {
    const { serial, tag, status } = camera
    const { added, error } = results[serial] ?? {}
    const owned = known.find((each) => each.serial === serial && !each.shared)
    const title = owned?.name ?? t('setup.several.camera', { tag })
    const news = added ? 'added' : owned ? 'owned' : status
    const description = error ? messageOf(error) : t(`setup.statuses.${news}`)
    if (isOpen(camera)) {
      const toggle = () =>
        setUnticked({ ...unticked, [serial]: !unticked[serial] })
      return (
        <ChoiceRow
          key={serial}
          multiple
          {...{ title, description }}
          checked={!unticked[serial]}
          onPress={toggle}
        />
      )
    }
    const mark =
      MARKS[added ? 'added' : error || hasFailed(camera) ? 'failed' : 'joining']
    return <Row key={serial ?? tag} {...{ title, description, mark }} />
  }

  const finishing = !chosen.length && addedOf(results).length > 0
  return (
    <>
      <Section
        title={t('setup.several.title')}
        description={t('setup.several.description')}
      >
        {rows.length ? rows.map(row) : <Row title={t('setup.several.none')} />}
      </Section>
      <Button
        label={
          finishing
            ? t('common.continue')
            : t('setup.several.add', { count: chosen.length })
        }
        disabled={!chosen.length && !finishing}
        loading={adding}
        onPress={addChosen}
      />
    </>
  )
}
