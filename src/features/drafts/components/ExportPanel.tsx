import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import Banner from '@/src/components/common/Banner';
import Chip from '@/src/components/common/Chip';
import ListRow from '@/src/components/common/ListRow';
import SectionTitle from '@/src/components/common/SectionTitle';
import { showErrorToast } from '@/src/components/toast/showToast';
import StatusLine from '@/src/features/threads/components/StatusLine';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { translateError } from '@/src/i18n/translateError';
import { useSyncStore } from '@/src/sync/useSyncStore';

import type { DraftEditor } from '../editor/DraftEditor';
import { buildBibliography } from '../references/bibliography';
import { copyDraft, shareDraft, shareDraftFile } from '../references/exportActions';
import {
    REFERENCE_STYLES,
    referenceTable,
    setReferenceStyle,
    useReferenceStyle,
} from '../references/referenceCache';

interface ExportPanelProps {
    editor: DraftEditor;
    onClose: () => void;
}

const ExportPanel: React.FC<ExportPanelProps> = ({ editor, onClose }) => {
    const { t } = useTranslation('drafts');
    const { draftId } = editor;
    const content = useStore(editor.store, (state) => state.content);
    const style = useReferenceStyle();
    const isOnline = useSyncStore((state) => state.isOnline);
    const lists = referenceTable.useStore(({ records }) => records.get(draftId)?.lists);
    const { run, isPending, error } = useAsyncAction((action: () => Promise<void>) => action());
    const request = { draftId, content, style };

    const getRowProps = (action: () => Promise<void>) => ({
        showChevron: false,
        onPress: () => void (isPending || run(action)),
    });

    return (
        <>
            <View>
                <SectionTitle title={t('references.style')} />
                <View className="flex-row flex-wrap gap-x-2">
                    {REFERENCE_STYLES.map((option) => (
                        <Chip
                            key={option}
                            label={t(`references.styles.${option}`)}
                            icon={option === style ? 'checkmark' : undefined}
                            isSelected={option === style}
                            onPress={() => void setReferenceStyle(option).catch(showErrorToast)}
                        />
                    ))}
                </View>
            </View>
            {!isOnline && buildBibliography(content.citations, style, lists).isSimplified && (
                <Banner icon="cloud-offline-outline" message={t('references.simplified')} />
            )}
            {Boolean(error) && <Banner tone="error" message={translateError(error)} />}
            {isPending && <StatusLine status="busy" text={t('export.preparing')} />}
            <View className="-mx-3.5 -mt-2">
                <ListRow
                    icon="document-text-outline"
                    title={t('export.copyRich')}
                    subtitle={t('export.copyRichHint')}
                    {...getRowProps(() => copyDraft(request, 'html').then(onClose))}
                />
                <ListRow
                    icon="copy-outline"
                    title={t('export.copyPlain')}
                    {...getRowProps(() => copyDraft(request, 'text').then(onClose))}
                />
                <ListRow
                    icon="share-outline"
                    title={t('export.share')}
                    {...getRowProps(() => shareDraft(request))}
                />
                <SectionTitle
                    title={t('export.files')}
                    className="mx-3.5 mt-1 border-t border-divider pb-1 pt-4"
                />
                <ListRow
                    icon="logo-markdown"
                    title={t('export.markdown')}
                    subtitle={t('export.markdownHint')}
                    {...getRowProps(() => shareDraftFile(content, 'markdown'))}
                />
                {content.citations.length > 0 && (
                    <ListRow
                        icon="library-outline"
                        title={t('export.bibtex')}
                        subtitle={t('export.bibtexHint')}
                        {...getRowProps(() => shareDraftFile(content, 'bibtex'))}
                    />
                )}
            </View>
        </>
    );
};

export default ExportPanel;
