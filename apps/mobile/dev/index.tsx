import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { createPhoneServices } from './createPhoneServices';
import { DevApp } from './DevApp';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => <DevApp services={services} />);
