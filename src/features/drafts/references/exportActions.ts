import * as Clipboard from 'expo-clipboard';

import { ApiError } from '@/src/api/ApiError';
import { requestApi } from '@/src/api/client';
import type { DraftContent, ReferenceStyle } from '@/src/api/draftTypes';
import { showToast } from '@/src/components/toast/showToast';
import i18n from '@/src/i18n';
import { getServices } from '@/src/services/registry';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { reportUnexpectedError } from '@/src/sync/worker';

import { buildBibliography, type Bibliography } from './bibliography';
import { formatDraftAsHtml, formatDraftAsText } from './formatDraft';
import { referenceTable, refreshReferences } from './referenceCache';

const MAX_FILE_STEM_LENGTH = 60;
const FILE_TYPES = {
    markdown: { extension: 'md', mimeType: 'text/markdown' },
    bibtex: { extension: 'bib', mimeType: 'application/x-bibtex' },
};

export interface ExportRequest {
    draftId: string;
    content: DraftContent;
    style: ReferenceStyle;
}

/** Falls back on the cached entries if the server cannot be reached. */
async function loadBibliography({ draftId, content, style }: ExportRequest): Promise<Bibliography> {
    if (useSyncStore.getState().isOnline) {
        await refreshReferences(draftId, content.citations).catch(reportUnexpectedError);
    }
    return buildBibliography(content.citations, style, referenceTable.get(draftId)?.lists);
}

export async function copyDraft(request: ExportRequest, format: 'html' | 'text'): Promise<void> {
    const bibliography = await loadBibliography(request);
    const isCopied = await (format === 'html'
        ? Clipboard.setStringAsync(formatDraftAsHtml(request.content, bibliography), {
              inputFormat: Clipboard.StringFormat.HTML,
          })
        : Clipboard.setStringAsync(formatDraftAsText(request.content, bibliography)));
    if (!isCopied) throw new ApiError('copy_failed', null);
    showToast(
        bibliography.isSimplified
            ? { message: i18n.t('drafts:export.copiedSimplified') }
            : { message: i18n.t('drafts:export.copied'), tone: 'success' },
    );
}

export async function shareDraft(request: ExportRequest): Promise<void> {
    const text = formatDraftAsText(request.content, await loadBibliography(request));
    await getServices().shareSheet.shareText(text);
}

export async function shareDraftFile(content: DraftContent, type: keyof typeof FILE_TYPES) {
    const files = await requestApi('post', '/drafts/markdown', { body: content });
    const { extension, mimeType } = FILE_TYPES[type];
    const title = content.title.trim() || i18n.t('drafts:untitled');
    const fileName = `${[...title].slice(0, MAX_FILE_STEM_LENGTH).join('')}.${extension}`;
    await getServices().shareSheet.shareTextFile(fileName, files[type], mimeType);
}
