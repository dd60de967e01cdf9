import { Text } from '@gluestack-ui/themed'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FieldFrame, FormDialog, Touchable } from 'src/components'
import { WEEK, weekdayName } from 'src/components/Detection/weeklyRanges'
import { toggled } from 'src/components/toggled'
import { TOUCH_SIZE, useColors } from 'src/theme'
import { z } from 'zod'

function Weekdays({ value, error, onChange }) {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <FieldFrame label={t('detection.schedule.days')} error={error}>
      <View style={styles.days}>
        {WEEK.map((weekday) => {
          const checked = value.includes(weekday)
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={checked}
              aria-label={weekdayName(weekday, 'long')}
              onPress={() => onChange(toggled(value, weekday))}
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

/** Edits something weekly: a `slot` with `weekdays`. `children(form)` gives its other fields. */
export default function WeeklyDialog({
  title,
  slot,
  onSubmit,
  onClose,
  children
}) {
  const { t } = useTranslation()
  const schema = z.looseObject({
    weekdays: z.array(z.int()).min(1, t('detection.schedule.noDay'))
  })
  return (
    <FormDialog initialValues={slot} {...{ title, schema, onSubmit, onClose }}>
      {(form) => (
        <>
          <Weekdays
            value={form.values.weekdays}
            error={form.errors.weekdays}
            onChange={(days) => form.setFieldValue('weekdays', days)}
          />
          {children(form)}
        </>
      )}
    </FormDialog>
  )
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
