// The entry point of the phone app. The first two imports install globals that Hermes lacks.
import { registerRootComponent } from 'expo';
import 'react-native-get-random-values';

import { App } from './App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
