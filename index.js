import 'react-native-gesture-handler';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/services/native/nativeServices';
import { name as appName } from './app.json';

const services = createNativeServices();

function Root() {
    return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
