export type Sound = { samples: Float32Array; sampleRate: number };
