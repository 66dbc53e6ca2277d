import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { pickLanguage } from '../../common/languages';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { StorageContext } from '../../hooks/useDbQuery';
import type { Database } from '../../services/storage/Database';
import { openDatabase, orderErase } from '../../services/storage/openDatabase';
import { LanguageProvider } from './LanguageProvider';
import { RecoveryScreen } from './RecoveryScreen';

export function StorageProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [db, setDb] = useState<Database | 'opening' | 'failed'>('opening');

  const erased = useRef<Database>(undefined);

  useEffect(() => {
    if (db === 'opening') {
      erased.current?.close();
      void openDatabase(services)
        .then(setDb, () => setDb('failed'))
        .then(services.phone.hideSplash);
    }
  }, [db, services]);

  const storage = useMemo(() => {
    if (typeof db === 'string') return undefined;
    return {
      db,
      async eraseEverything() {
        await orderErase(db, services.files);
        erased.current = db;
        // The whole app unmounts first, which ends every request and sound.
        setDb('opening');
      },
    };
  }, [db, services]);

  if (storage) return <StorageContext value={storage}>{children}</StorageContext>;
  if (db === 'opening') return <Screen />;
  return (
    <LanguageProvider language={pickLanguage(services.phone.languageTags)}>
      <RecoveryScreen cause="storage" resetErrorBoundary={() => setDb('opening')} />
    </LanguageProvider>
  );
}
