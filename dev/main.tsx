// The entry point of the browser preview.
import { AppRegistry } from 'react-native';

import { App } from '../App';
import { createBrowserServices } from './browser/createBrowserServices';

const apiPort = new URLSearchParams(location.search).get('apiPort') ?? '8080';
const services = createBrowserServices(`http://127.0.0.1:${Number(apiPort)}`);

AppRegistry.registerComponent('main', () => () => <App services={services} />);
AppRegistry.runApplication('main', { rootTag: document.getElementById('root') });
