import '@expo/metro-runtime';

import { startApp } from '@/src/startApp';

import { createDevServices } from './devServices';

startApp(createDevServices());
