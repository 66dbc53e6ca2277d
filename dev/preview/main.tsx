import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { logToConsole } from '../../services/logError';
import type { Services } from '../../services/Services';
import { openDatabase } from '../../services/storage/openDatabase';
import { FakeBilling } from '../FakeBilling';
import { setBalance } from '../standIns/setBalance';
import { backend, microphone, speaker } from './audio';
import { bundled, network, permissions, phone } from './browser';
import { camera } from './camera';
import { controls, onControlsChange, setControls } from './controls';
import { photos } from './photos';
import { treatChoicesAsButtons } from './pressableRoles';
import { files, openSqlite } from './storage';

treatChoicesAsButtons();

// Like a real store, it remembers purchases across restarts.
const billing = new FakeBilling(JSON.parse(localStorage.purchases ?? '{"packs":[]}'));
billing.onEntitlementChange(() =>
  localStorage.setItem('purchases', JSON.stringify(billing.purchases)),
);
billing.outcome = controls().purchase;
onControlsChange(() => (billing.outcome = controls().purchase));

const services: Services = {
  backend,
  billing,
  bundled,
  camera,
  files,
  logError: logToConsole,
  microphone,
  network,
  openSqlite,
  permissions,
  phone,
  photos,
  speaker,
};

const { newBalance } = controls();
if (newBalance !== null) {
  setBalance((await openDatabase(services)).db, newBalance);
  setControls({ newBalance: null });
}

createRoot(document.getElementById('app') as HTMLElement).render(<App services={services} />);
