import { Text } from '@gluestack-ui/themed'
import { useFormikContext } from 'formik'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  FieldFrame,
  FormDialog,
  IconButton,
  Row,
  Touchable
} from 'src/components'
import { WEEK, weekdayName } from 'src/components/Detection/weeklyRanges'
import { toggled } from 'src/components/toggled'
import { TOUCH_SIZE, useColors } from 'src/theme'
import { showError } from 'src/toasts'
import { z } from 'zod'

function Weekdays() {
  const { t } = useTranslation()
  const { values, errors, setFieldValue } = useFormikContext()
  const colors = useColors()
  const toggle = (day) =>
    setFieldValue('weekdays', toggled(values.weekdays, day))
  return (
    <FieldFrame label={t('detection.schedule.days')} error={errors.weekdays}>
      <View style={styles.days}>
        {WEEK.map((weekday) => {
          const checked = values.weekdays.includes(weekday)
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={checked}
              aria-label={weekdayName(weekday, 'long')}
              onPress={() => toggle(weekday)}
              style={[
                styles.day,
                { borderColor: colors.inputBorder },
                checked && { backgroundColor: colors.primary }
              ]}
            >
              <Text size="sm" bold color={checked ? '$onPrimary' : '$link'}>
                {weekdayName(weekday, 'short')}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </FieldFrame>
  )
}

/**
 * Gives a weekly schedule's `rows`, the `dialog` that edits one, and `add`, which opens it.
 * A slot has `weekdays` and whatever `Fields` edits. `describe(slot)` gives its row's props, and
 * `texts` is the prefix of the other words. Either slot of `onReplace(removed, added)` may be null.
 * The dialog stays open until that call resolves.
 */
export function useWeeklySlots({
  slots,
  newSlot,
  texts,
  disabled,
  describe,
  Fields,
  onReplace
}) {
  const { t } = useTranslation()
  const [editing, setEditing] = useState(null)
  const schema = z.looseObject({
    weekdays: z.array(z.int()).min(1, t('detection.schedule.noDay'))
  })

  function row(slot) {
    const props = describe(slot)
    const removeLabel = t('detection.schedule.remove', props)
    return (
      <Row
        key={removeLabel}
        {...props}
        disabled={disabled}
        onPress={() => setEditing({ slot })}
        trailing={
          <IconButton
            icon={Trash}
            label={removeLabel}
            disabled={disabled}
            onPress={() => onReplace(slot, null).catch(showError)}
          />
        }
      />
    )
  }

  const add = () => setEditing({ slot: null })
  const rows = (
    <>
      {slots.map(row)}
      <Row
        icon={Plus}
        title={t(`${texts}.add`)}
        mark={null}
        disabled={disabled}
        onPress={add}
      />
    </>
  )
  const dialog = editing && (
    <FormDialog
      title={t(`${texts}.edit`)}
      schema={schema}
      initialValues={editing.slot ?? newSlot}
      onSubmit={(slot) => onReplace(editing.slot, slot)}
      onClose={() => setEditing(null)}
    >
      <Weekdays />
      <Fields />
    </FormDialog>
  )
  return { rows, dialog, add }
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  day: {
    minWidth: 58,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
