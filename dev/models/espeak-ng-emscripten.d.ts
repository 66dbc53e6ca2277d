// The package ships no types. These cover the calls that we make.
declare module '@echogarden/espeak-ng-emscripten' {
  export default function load(): Promise<{
    eSpeakNGWorker: new () => {
      get_samplerate(): number;
      set_voice(language: string): void;
      set_rate(wordsPerMinute: number): void;
      synthesize(text: string, onSamples: (samples?: Int16Array) => void): void;
    };
  }>;
}
