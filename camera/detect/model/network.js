import * as tf from '@tensorflow/tfjs-core'

// NanoDet-g, layer by layer. The published graph is fixed at 416×416 and
// transposes its data around every layer; these are the same sums on the same
// weights, without that, for any picture whose sides are multiples of 32.

const LEAK = 0.1

/** Layers are numbered as in the weight file. */
function layerWeights(weights, n) {
  const bias = { 28: 60, 29: 62, 30: 66, 31: 68, 32: 70, 33: 72 }[n] ?? 2 * n
  return {
    filter: weights[n ? `PartitionedCall/split_${n}` : 'PartitionedCall/split'],
    bias: weights[`unknown_${bias}`]
  }
}

/** Frees a layer's input as soon as it is spent, which bounds the memory. */
function spend(input, output) {
  input.dispose()
  return output
}

export function createNetwork(weights) {
  function linear(x, n, strides = 1) {
    const { filter, bias } = layerWeights(weights, n)
    const pad = filter.shape[0] >> 1
    return tf.fused.conv2d({ x, filter, bias, strides, pad })
  }

  function conv(x, n, strides) {
    const sums = linear(x, n, strides)
    return spend(sums, tf.leakyRelu(sums, LEAK))
  }

  const pair = (x, n) => {
    const first = conv(x, n)
    return tf.concat([conv(first, n + 1), first], 3)
  }

  const stage = (x, n, pairs) =>
    tf.tidy(() => {
      const entry = conv(x, n, 2)
      let deep = entry
      for (let i = 0; i < pairs; i++) deep = pair(deep, n + 1 + 2 * i)
      return tf.concat([conv(deep, n + 1 + 2 * pairs), entry], 3)
    })

  const stem = (picture) =>
    tf.tidy(() => {
      const large = conv(picture, 0, 2)
      const entry = conv(spend(large, tf.maxPool(large, 3, 2, 1)), 1)
      return tf.concat([conv(pair(entry, 2), 4), entry], 3)
    })

  const merge = (into, from) =>
    tf.add(
      into,
      tf.image.resizeBilinear(from, into.shape.slice(1, 3), false, true)
    )

  const head = (x, n) => linear(conv(x, n), n + 1)

  /** One tensor per stride: for each cell, 80 class logits, then the box bins. */
  return (picture) =>
    tf.tidy(() => {
      const start = stem(picture)
      const by8 = spend(start, stage(start, 5, 2))
      const by16 = stage(by8, 11, 2)
      const top = linear(stage(by16, 17, 3), 27)
      const between = merge(linear(by16, 26), top)
      const fine = merge(linear(by8, 25), between)
      const middle = merge(between, fine)
      const coarse = merge(top, middle)
      return [head(fine, 28), head(middle, 30), head(coarse, 32)]
    })
}
