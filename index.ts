import { createDeviceServices } from '@/src/services/deviceServices';
import { startApp } from '@/src/startApp';

startApp(createDeviceServices());
