// The package ships no types. These cover the calls that we make.
declare module 'sherpa-onnx-node' {
  type Sound = { samples: Float32Array; sampleRate: number };
  type Stream = {
    setOption(key: string, value: string): void;
    acceptWaveform(sound: Sound): void;
  };

  const sherpa: {
    OfflineRecognizer: new (config: object) => {
      setConfig(config: object): void;
      createStream(): Stream;
      decode(stream: Stream): void;
      getResult(stream: Stream): { text: string };
    };
    OfflineTts: new (config: object) => {
      generate(request: { text: string; generationConfig: object }): Sound;
    };
    Vad: new (
      config: object,
      bufferSeconds: number,
    ) => {
      acceptWaveform(samples: Float32Array): void;
      isDetected(): boolean;
      reset(): void;
    };
    LinearResampler: new (
      fromRate: number,
      toRate: number,
    ) => { flush(samples: Float32Array): Float32Array };
  };
  export default sherpa;
}
