import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSharesStore } from './useSharesStore';

/** Opens the share target for each new share, and for those that waited for sign-in or a restart. */
export function useShareEffects(): void {
    const navigation = useNavigation();
    const latestShareId = useSharesStore(({ shares }) => shares.at(-1)?.id);

    useEffect(() => {
        if (latestShareId) navigation.navigate('ShareTarget');
    }, [latestShareId, navigation]);
}
