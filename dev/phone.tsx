import { AppRegistry, NativeModules } from 'react-native';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { App } from '../App';
import { name } from '../app.json';
import { connectBackend } from '../services/backend';
import { deviceServices } from '../services/device';
import { DATABASE_FILE } from '../services/Services';
import { FakeBilling } from './FakeBilling';
import { findBackendUrl } from './findBackendUrl';

try {
  // A reload starts the JavaScript afresh but leaves the database open, and `open` would throw.
  NitroSQLite.native.close(DATABASE_FILE);
} catch (error) {
  console.debug('The database was not left open, as on a first load', error);
}

const { scriptURL } = NativeModules.SourceCode.getConstants();

const services = {
  ...deviceServices,
  backend: connectBackend(findBackendUrl(scriptURL)),
  billing: new FakeBilling(),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
