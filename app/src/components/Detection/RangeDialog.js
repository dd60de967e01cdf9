import { Box, HStack, Text } from '@gluestack-ui/themed'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FieldFrame, FormDialog, Touchable } from 'src/components'
import {
  describeTimes,
  WEEK,
  weekdayName
} from 'src/components/Detection/weeklyRanges'
import { toggled } from 'src/components/toggled'
import DateTimeField from 'src/platform/DateTimeField'
import { TOUCH_SIZE, useColors } from 'src/theme'
import { z } from 'zod'

export function Weekdays({ value, error, onChange }) {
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

/** Edits `slot`: `{start, end, weekdays}`. */
export default function RangeDialog({ slot, onSubmit, onClose }) {
  const { t } = useTranslation()
  const schema = z.looseObject({
    weekdays: z.array(z.int()).min(1, t('detection.schedule.noDay'))
  })
  return (
    <FormDialog
      open
      title={t('detection.schedule.edit')}
      initialValues={slot}
      {...{ schema, onSubmit, onClose }}
    >
      {({ values, errors, setFieldValue }) => (
        <>
          <Weekdays
            value={values.weekdays}
            error={errors.weekdays}
            onChange={(days) => setFieldValue('weekdays', days)}
          />
          <HStack space="md">
            {Object.entries({ start: 'from', end: 'to' }).map(
              ([field, label]) => (
                <Box key={field} flex={1}>
                  <DateTimeField
                    mode="time"
                    label={t(`detection.schedule.${label}`)}
                    value={values[field]}
                    onChange={(time) => setFieldValue(field, time)}
                  />
                </Box>
              )
            )}
          </HStack>
          <Text size="sm" color="$muted" aria-live="polite">
            {describeTimes(values, t)}
          </Text>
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
