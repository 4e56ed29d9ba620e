import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhonePurchases } from './src/phone/purchases';
import { createPhoneServices } from './src/phone/services';

const services = { ...createPhoneServices(), purchases: createPhonePurchases() };

registerRootComponent(() => createElement(App, { services }));
