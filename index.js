import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/platform/native/createNativeServices';

// Only a debug build can use it: metro.config.js requires API_URL for a release.
const DEVELOPMENT_API_URL = 'http://localhost:4000';

// Created outside React, since this registers the background notification handler.
const services = createNativeServices(API_URL || DEVELOPMENT_API_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
