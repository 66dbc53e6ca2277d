import { createMicrophone } from './microphone';

function setUp() {
  const recorder = {
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  };
  const file = {
    path: 'take.m4a',
    format: {},
    read: async () => new Uint8Array([7]),
    remove: jest.fn(),
  };
  const onLevel = jest.fn();
  const recordBriefly = () => createMicrophone(recorder, file).record(AbortSignal.abort(), onLevel);
  return { recorder, file, onLevel, recordBriefly };
}

test('a recording leaves no file behind', async () => {
  const { file, recordBriefly } = setUp();
  expect(await recordBriefly()).toEqual(new Uint8Array([7]));
  expect(file.remove).toHaveBeenCalled();
});

test('the recorder is not stopped before it has started', async () => {
  const { recorder, recordBriefly } = setUp();
  recorder.startRecorder.mockReturnValue(new Promise(() => {}));
  void recordBriefly();
  await new Promise<void>(resolve => setImmediate(resolve));
  expect(recorder.stopRecorder).not.toHaveBeenCalled();
});

test('a take that Android rejects is stopped once more', async () => {
  const { recorder, recordBriefly } = setUp();
  recorder.stopRecorder.mockRejectedValueOnce(new Error('Too short'));
  await expect(recordBriefly()).rejects.toThrow('Too short');
  expect(recorder.stopRecorder).toHaveBeenCalledTimes(2);
});

test('decibels become a level from 0 to 1', async () => {
  const { recorder, onLevel, recordBriefly } = setUp();
  await recordBriefly();
  const [report] = recorder.addRecordBackListener.mock.calls[0];
  for (const currentMetering of [-160, -25, 3]) report({ currentMetering });
  expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
});
