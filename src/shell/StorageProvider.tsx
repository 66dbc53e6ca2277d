import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { pickLanguage } from '../../common/languages';
import { Screen } from '../../components/Screen';
import { StorageContext } from '../../hooks/useDbQuery';
import { useServices } from '../../hooks/useServices';
import type { Services } from '../../services/Services';
import { isDamageError } from '../../services/storage/Database';
import {
  type OpenDatabase,
  eraseDatabase,
  openDatabase,
  repairDatabase,
} from '../../services/storage/openDatabase';
import { readWallet } from '../../services/storage/wallet';
import { LanguageProvider } from './LanguageProvider';
import { RecoveryScreen } from './RecoveryScreen';

type State =
  { status: 'opening' } | { status: 'failed'; retry(): void } | ({ status: 'open' } & OpenDatabase);

/** Opens the database. While it is being erased or repaired, the app is unmounted, which ends every request and sound. */
export function StorageProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, setState] = useState<State>({ status: 'opening' });

  useEffect(() => void open(() => openDatabase(services), services, setState), [services]);

  const storage = useMemo(() => {
    if (state.status !== 'open') return undefined;
    const { db, wasRepaired } = state;
    function replaceDatabase(create: () => Promise<OpenDatabase>) {
      db.close();
      return open(create, services, setState);
    }
    return {
      db,
      wasRepaired,
      eraseEverything() {
        const wallet = readWallet(db);
        return replaceDatabase(() => eraseDatabase(services, wallet));
      },
      repairIfDamaged(error: unknown) {
        if (isDamageError(error)) void replaceDatabase(() => repairDatabase(services));
      },
    };
  }, [state, services]);

  if (storage) return <StorageContext value={storage}>{children}</StorageContext>;
  if (state.status !== 'failed') return <Screen />;
  return (
    <LanguageProvider language={pickLanguage(services.phone.languageTags)}>
      <RecoveryScreen cause="storage" onRetry={state.retry} />
    </LanguageProvider>
  );
}

async function open(
  create: () => Promise<OpenDatabase>,
  services: Services,
  setState: (state: State) => void,
) {
  setState({ status: 'opening' });
  try {
    setState({ status: 'open', ...(await create()) });
  } catch (error) {
    services.logError('opening the database', error);
    setState({ status: 'failed', retry: () => open(create, services, setState) });
  }
  services.phone.hideSplash();
}
