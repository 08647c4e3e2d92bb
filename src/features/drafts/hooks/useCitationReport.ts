import { useCallback } from 'react';

import { requestApi } from '@/src/api/client';
import type { CitationReport, DraftContent } from '@/src/api/draftTypes';

import { useRequest, type RequestState } from './useRequest';

export const useCitationReport = (content: DraftContent): RequestState<CitationReport> =>
    useRequest(
        useCallback(
            (signal) => requestApi('post', '/drafts/check', { body: content, signal }),
            [content],
        ),
    );
