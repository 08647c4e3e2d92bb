import type { NavigationProp } from '@react-navigation/native';

import type { RootParamList } from '@/src/navigation/types';

export type Navigator = Pick<NavigationProp<RootParamList>, 'navigate'>;

/** A document, and optionally the passage to flash in it. */
export type ReaderTarget = RootParamList['Reader'];
