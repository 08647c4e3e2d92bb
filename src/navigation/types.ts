import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { AccountParamList } from '@/src/features/account/routes';
import type { AuthParamList } from '@/src/features/auth/routes';
import type { DraftsParamList } from '@/src/features/drafts/routes';
import type { ImportParamList } from '@/src/features/import/routes';
import type { LibraryParamList } from '@/src/features/library/routes';
import type { PaperSearchParamList } from '@/src/features/paper-search/routes';
import type { ReaderParamList } from '@/src/features/reader/routes';
import type { ScanParamList } from '@/src/features/scan/routes';
import type { ShareParamList } from '@/src/features/share/routes';
import type { ThreadsParamList } from '@/src/features/threads/routes';

export type TabParamList = {
    Library: undefined;
    Ask: undefined;
    Write: undefined;
    Account: undefined;
};

export type RootParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
    AuthParamList &
    DraftsParamList &
    ImportParamList &
    LibraryParamList &
    PaperSearchParamList &
    ReaderParamList &
    ScanParamList &
    ShareParamList &
    ThreadsParamList;

export type RootScreenProps<Name extends keyof RootParamList> = StackScreenProps<
    RootParamList,
    Name
>;

export type Presentation = 'card' | 'modal' | 'sheet';

/** A screen of the root stack. `component` must accept the params declared for `name`. */
export type AppRoute = {
    [Name in keyof RootParamList]: {
        name: Name;
        component: ComponentType<RootScreenProps<Name>>;
        presentation?: Presentation;
    };
}[keyof RootParamList];

type AppParamList = RootParamList;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
        interface RootParamList extends AppParamList {}
    }
}
