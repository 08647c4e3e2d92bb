import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetwork } from './network';

const collectOnlineStates = (...states: object[]) => {
    const onlineStates: boolean[] = [];
    createNetwork('http://api.test').subscribe((isOnline) => onlineStates.push(isOnline));
    const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];
    states.forEach((state) => emitState(state as NetInfoState));
    return onlineStates;
};

test('probes the API', () => {
    createNetwork('http://api.test');

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
        expect.objectContaining({ reachabilityUrl: 'http://api.test/health' }),
    );
});

test('counts an unfinished probe as online', () => {
    expect(collectOnlineStates({ isConnected: true, isInternetReachable: null })).toEqual([true]);
});

test('counts a connection that does not reach the API as offline', () => {
    expect(collectOnlineStates({ isConnected: true, isInternetReachable: false })).toEqual([false]);
});

test('does not repeat an unchanged state', () => {
    const onlineStates = collectOnlineStates(
        { isConnected: true, isInternetReachable: null },
        { isConnected: true, isInternetReachable: true },
        { isConnected: false, isInternetReachable: false },
    );

    expect(onlineStates).toEqual([true, false]);
});
