import { AppRegistry, NativeModules } from 'react-native';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { App } from '../App';
import { name } from '../app.json';
import { connectBackend } from '../services/backend';
import { deviceServices } from '../services/device';
import { DATABASE_FILE } from '../services/Services';
import { FakeBilling } from './FakeBilling';
import { BACKEND_PORT } from './ports';

try {
  // A reload starts the JavaScript afresh but leaves the database open, and `open` would throw.
  NitroSQLite.native.close(DATABASE_FILE);
} catch {
  // It is not open on the first load.
}

const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

const services = {
  ...deviceServices,
  backend: connectBackend(`http://${metroHost}:${BACKEND_PORT}`),
  billing: new FakeBilling(),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
