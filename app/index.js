import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { phone } from './adapters/phone';
import { name } from './app.json';
import { App } from './src/App';

AppRegistry.registerComponent(name, () => () => createElement(App, { device: phone }));
