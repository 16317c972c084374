import './boot/validation';
import './boot/pluralRules';
import './boot/splash';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import './boot/backgroundAnswers';
import './boot/backgroundRefill';
import './boot/iconFont';
import store from './boot/deviceStore';

// Made here, so that storage is being read before React starts.
const app = createElement(App, { store });

registerRootComponent(() => app);
