import { accountStrings } from '@/src/features/account/strings';
import { authStrings } from '@/src/features/auth/strings';
import { draftsStrings } from '@/src/features/drafts/strings';
import { importStrings } from '@/src/features/import/strings';
import { libraryStrings } from '@/src/features/library/strings';
import { paperSearchStrings } from '@/src/features/paper-search/strings';
import { readerStrings } from '@/src/features/reader/strings';
import { scanStrings } from '@/src/features/scan/strings';
import { shareStrings } from '@/src/features/share/strings';
import { threadsStrings } from '@/src/features/threads/strings';

import { commonStrings } from './commonStrings';

/** The English strings, one namespace per feature. */
export const ENGLISH_RESOURCES = {
    common: commonStrings,
    account: accountStrings,
    auth: authStrings,
    drafts: draftsStrings,
    import: importStrings,
    library: libraryStrings,
    paperSearch: paperSearchStrings,
    reader: readerStrings,
    scan: scanStrings,
    share: shareStrings,
    threads: threadsStrings,
} as const;
