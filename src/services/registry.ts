import type { AppServices } from './types';

let currentServices: AppServices | null = null;

export const setServices = (services: AppServices): void => {
    currentServices = services;
};

export const getServices = (): AppServices => {
    if (!currentServices) {
        throw new Error('getServices() was called before setServices()');
    }
    return currentServices;
};
