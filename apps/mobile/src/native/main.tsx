import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { App } from '../app';
import { createHttpBackend } from '../data/http-backend';
import { createNativeDevice } from './device';

// Babel writes these into the bundle, after metro.config.js has checked them.
declare const process: {
  env: {
    HUOYUAN_SERVER_URL: string;
    HUOYUAN_SENTRY_DSN?: string;
    HUOYUAN_OPERATOR_NAME: string;
    HUOYUAN_OPERATOR_CONTACT: string;
  };
};

const ports = {
  ...createNativeDevice(process.env.HUOYUAN_SENTRY_DSN),
  backend: createHttpBackend(process.env.HUOYUAN_SERVER_URL),
  operator: {
    name: process.env.HUOYUAN_OPERATOR_NAME,
    contact: process.env.HUOYUAN_OPERATOR_CONTACT,
  },
};

AppRegistry.registerComponent(name, () => () => <App ports={ports} />);
