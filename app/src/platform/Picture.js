import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

/** Fills its parent. Pictures of the home stay off the phone's disk. */
export default function Picture({ uri, onError }) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}
