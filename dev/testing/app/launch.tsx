import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import type { SpeakRequest } from '../../../common/api';
import { connectBackend, type Backend } from '../../../services/backend';
import type { Database } from '../../../services/storage/Database';
import { openDatabase } from '../../../services/storage/openDatabase';
import { updateProfile, type Profile } from '../../../services/storage/profile';
import { cannedReplies } from '../../cannedReplies';
import { startFakeServer } from '../../fakeServer';
import type { Content } from '../../standIns/Disk';
import { setBalance } from '../../standIns/setBalance';
import { testPhone } from './testPhone';

type PhoneState = Awaited<ReturnType<typeof testPhone>>['state'];
type Options = {
  profile?: Partial<Profile>;
  seconds?: number;
  phone?: Partial<PhoneState>;
  stored?(db: Database): void;
  /** The documents folder to start from, just as it is. */
  files?: Map<string, Content>;
};

let stopServer = () => {};
afterEach(() => stopServer());

/** Starts `<App>` on a test phone, against the canned server, by default with Setup done. */
export async function launch({
  profile,
  seconds = 600,
  phone: phoneState,
  stored,
  files,
}: Options = {}) {
  const phone = await testPhone();
  Object.assign(phone.state, phoneState);
  if (files) {
    files.forEach((content, path) => phone.disk.put(path, content));
  } else {
    const { db } = await openDatabase(phone.services);
    updateProfile(db, {
      setupDone: true,
      hasSeenTraceHelp: true,
      hasSeenTraceGestures: true,
      ...profile,
    });
    setBalance(db, seconds);
    stored?.(db);
  }

  const server = await startFakeServer(cannedReplies());
  stopServer = server.stop;
  const client = connectBackend(server.url);
  const requestsByWav = new Map<Uint8Array, SpeakRequest>();
  const backend: Backend = {
    ...client,
    async speak(speech) {
      const wav = await client.speak(speech);
      requestsByWav.set(wav, speech);
      return wav;
    },
  };

  const onRender = jest.fn();
  async function start() {
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={{ ...phone.services, backend }} />
      </Profiler>,
    );
    await screen.findByTestId('app');
  }
  await start();

  return {
    ...phone,
    server,
    onRender,
    rows: (table: string) =>
      phone.services.openSqlite().execute(`SELECT * FROM ${table}`) as Record<string, number>[],
    spoken: () => phone.state.played.map(wav => requestsByWav.get(wav)),
    spokenWords: () => phone.state.played.map(wav => requestsByWav.get(wav)?.text),
    changePhone: (changed: Partial<PhoneState>) =>
      act(async () => {
        Object.assign(phone.state, changed);
        phone.changes.notify();
      }),
    async killAndRestart(meanwhile?: () => void) {
      screen.unmount();
      await act(async () => {});
      phone.services.openSqlite().close();
      meanwhile?.();
      await start();
    },
  };
}
