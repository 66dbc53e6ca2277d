import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { backendUrl, name } from './app.json';
import { connectBackend } from './services/backend';
import { unreachableStore } from './services/billing';
import { deviceServices } from './services/device';

const services = {
  ...deviceServices,
  backend: connectBackend(backendUrl),
  billing: unreachableStore,
};

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
