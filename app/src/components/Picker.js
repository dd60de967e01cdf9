import { Text } from '@gluestack-ui/themed'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { View } from 'react-native'
import ChoiceRow from 'src/components/ChoiceRow'
import Icon from 'src/components/Icon'
import { fieldBox, FieldFrame } from 'src/components/Input'
import Sheet from 'src/components/Sheet'
import Touchable from 'src/components/Touchable'
import { useColors } from 'src/theme'

export function PickerSheet({ options, value, onChange, children, ...sheet }) {
  function choose(option) {
    sheet.onClose()
    onChange(option.value)
  }

  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            title={option.label}
            description={option.description}
            icon={option.icon}
            checked={option.value === value}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  )
}

export function Picker({ label, hideLabel, ...choice }) {
  const colors = useColors()
  const [open, setOpen] = useState(false)
  const chosen =
    choice.options.find(({ value }) => value === choice.value)?.label ?? ''
  return (
    <FieldFrame label={label} hideLabel={hideLabel}>
      <Touchable
        aria-label={`${label}: ${chosen}`}
        onPress={() => setOpen(true)}
        style={[
          fieldBox,
          { borderColor: colors.inputBorder, paddingHorizontal: 12, gap: 8 }
        ]}
      >
        <Text flexGrow={1} flexShrink={1} color="$heading" numberOfLines={1}>
          {chosen}
        </Text>
        <Icon as={ChevronDown} size={16} color="muted" />
      </Touchable>
      <PickerSheet
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        {...choice}
      />
    </FieldFrame>
  )
}
