import { createContext } from 'react';

import type { Citation } from '@/src/api/types';

export interface CitationHandlers {
    onOpenCitation: (citation: Citation) => void;
    onPreviewCitation: (citation: Citation) => void;
}

export interface CitationContextValue extends CitationHandlers {
    citations: Citation[];
}

export const CitationContext = createContext<CitationContextValue | null>(null);
