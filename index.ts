import './boot/validation';
import './boot/pluralRules';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import './boot/backgroundAnswers';
import './boot/backgroundRefill';
import store from './boot/deviceStore';

registerRootComponent(() => createElement(App, { store }));
