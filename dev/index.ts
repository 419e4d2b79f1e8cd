import '@fairsies/app/global.css';

import App from '@fairsies/app/src/App';
import { configureNetInfo } from '@fairsies/app/src/services/deviceMonitor';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { developmentAdapters } from './client/developmentAdapters';
import { getApiUrl } from './client/getApiUrl';
import { installRandomUuid } from './client/installRandomUuid';

installRandomUuid();
const apiUrl = getApiUrl();
configureNetInfo(apiUrl);

registerRootComponent(() => createElement(App, { adapters: developmentAdapters, apiUrl }));
