import { PublicKey, REPLY_STATUSES } from 'protocol'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useServer } from 'src/api/client'
import { WebPage } from 'src/platform/WebPage'
import { z } from 'zod'

const Reply = z.object({
  tag: z.string().min(1),
  status: z.enum(REPLY_STATUSES)
})

/** Hears greetings, and replies signed with one of `keys`, through an unseen page: the app itself has no microphone. */
export default function Listener({
  keys,
  listening,
  onGreeting,
  onReply,
  onDeaf
}) {
  const { t } = useTranslation()
  const { resolve } = useServer()
  const page = useRef(null)
  // Counted, since a page that reloads must be told again.
  const [loads, setLoads] = useState(0)
  const order = JSON.stringify(
    listening ? { type: 'listen', key: keys } : { type: 'rest' }
  )

  useEffect(() => {
    if (loads) page.current?.post(JSON.parse(order))
  }, [loads, order])

  function onMessage({ type, ...content }) {
    if (type === 'ready') setLoads((count) => count + 1)
    if (type === 'listening' || type === 'deaf') onDeaf(type === 'deaf')
    const { data: reply } = Reply.safeParse(content)
    if (type === 'reply' && reply) onReply(reply)
    const { data: publicKey } = PublicKey.safeParse(content.publicKey)
    if (type === 'greeting' && publicKey) onGreeting(publicKey)
  }

  return (
    <View aria-hidden inert style={styles.unseen}>
      <WebPage
        ref={page}
        url={resolve('/player/listen')}
        title={t('setup.listener')}
        onMessage={onMessage}
        onError={() => onDeaf(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

// A WebView of no size is suspended, and its microphone with it.
const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: 1,
    opacity: 0.01,
    overflow: 'hidden',
    pointerEvents: 'none'
  }
})
