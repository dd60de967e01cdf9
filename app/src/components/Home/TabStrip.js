import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button, IconButton } from 'src/components'
import GroupDialog from 'src/components/Groups/GroupDialog'
import { laterOf } from 'src/components/Groups/snooze'
import GroupTab from 'src/components/Home/GroupTab'
import { tabName } from 'src/components/Home/tabs'
import TabSheet from 'src/components/Home/TabSheet'
import { useStripScroll } from 'src/components/Home/useStripScroll'
import { useOnline } from 'src/store/connection'
import { useColors } from 'src/theme'

export default function TabStrip({ tabs, index, allSnoozedUntil, onSelect }) {
  const { t } = useTranslation()
  const colors = useColors()
  const online = useOnline()
  const [shown, setShown] = useState(null)
  const { scroller, row, onShown, onLayout, onKeyDown } = useStripScroll(
    tabs,
    index,
    onSelect
  )
  const close = () => setShown(null)
  const create = () => setShown('new')
  return (
    <View style={[styles.strip, { borderColor: colors.border }]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={onLayout}
      >
        <View
          ref={row}
          role="tablist"
          aria-label={t('groups.title')}
          collapsable={false}
          style={styles.row}
          onKeyDown={onKeyDown}
        >
          {tabs.map((tab, place) => (
            <GroupTab
              key={tab.key}
              tabKey={tab.key}
              name={tabName(tab, t)}
              group={tab.group}
              snoozedUntil={laterOf(tab.group?.snoozedUntil, allSnoozedUntil)}
              {...tab.counts}
              open={place === index}
              onSelect={onSelect}
              onShown={onShown}
            />
          ))}
        </View>
      </ScrollView>
      {tabs.length > 1 ? (
        <IconButton
          icon={ChevronDown}
          label={t('home.listGroups')}
          onPress={() => setShown('list')}
        />
      ) : (
        <Button
          variant="link"
          icon={Plus}
          label={t('groups.new')}
          disabled={!online}
          onPress={create}
        />
      )}
      {shown === 'list' && (
        <TabSheet
          tabs={tabs}
          value={tabs[index].key}
          onSelect={onSelect}
          onCreate={create}
          onClose={close}
        />
      )}
      {shown === 'new' && (
        <GroupDialog onSaved={({ id }) => onSelect(id)} onClose={close} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderBottomWidth: 1
  },
  row: { flexDirection: 'row' }
})
