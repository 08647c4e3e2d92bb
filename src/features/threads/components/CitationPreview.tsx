import * as Clipboard from 'expo-clipboard';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Citation } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Button from '@/src/components/common/Button';
import IconButton from '@/src/components/common/IconButton';
import IconTile from '@/src/components/common/IconTile';
import Sheet from '@/src/components/layout/Sheet';
import { useCitationSource } from '@/src/components/markdown/useCitationSource';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import DocumentThumbnail from '@/src/features/library/components/DocumentThumbnail';
import { formatHost, joinLabels } from '@/src/utils/labels';

import { formatReference } from '../formatAnswerText';

/** At most 12 words of context on each side. */
const LEADING_CONTEXT = /(\S{1,40}\s+){0,11}\S{1,40}$/;
const TRAILING_CONTEXT = /^\S{1,40}(\s+\S{1,40}){0,11}/;
const BUTTON_CLASS_NAME = 'shrink grow basis-[8rem]';

interface CitationPreviewProps {
    citation: Citation;
    isVisible: boolean;
    onOpen: (citation: Citation) => void;
    onClose: () => void;
}

const CitationPreview: React.FC<CitationPreviewProps> = ({
    citation,
    isVisible,
    onOpen,
    onClose,
}) => {
    const { t } = useTranslation(['threads', 'common']);
    const { document, isRetracted } = useCitationSource(citation);
    const { kind, quote, url } = citation;
    const page = citation.page ?? 1;
    const title = document?.title ?? citation.title;
    const textBefore = LEADING_CONTEXT.exec(citation.contextBefore.trim())?.[0];
    const textAfter = TRAILING_CONTEXT.exec(citation.contextAfter.trim())?.[0];

    const handleCopy = async () => {
        await Clipboard.setStringAsync(`“${quote}” (${formatReference(citation)})`);
        showToast({ message: t('source.quoteCopied'), tone: 'success' });
    };

    return (
        <Sheet
            isVisible={isVisible}
            onClose={onClose}
            title={title}
            showTitle={false}
            footer={
                <View className="flex-row flex-wrap gap-2.5">
                    <Button
                        label={t('source.copyQuote')}
                        variant="tonal"
                        className={BUTTON_CLASS_NAME}
                        onPress={() => void handleCopy().catch(showErrorToast)}
                    />
                    <Button
                        label={
                            kind === 'web'
                                ? t('source.openWebPage')
                                : t('source.openPage', { page })
                        }
                        className={BUTTON_CLASS_NAME}
                        onPress={() => onOpen(citation)}
                    />
                </View>
            }
        >
            <View className="flex-row items-start gap-3">
                {document ? (
                    <DocumentThumbnail document={document} />
                ) : (
                    <IconTile name={kind === 'web' ? 'globe-outline' : 'document-text-outline'} />
                )}
                <View className="flex-1 gap-1">
                    <AppText variant="paperTitle" role="heading" numberOfLines={4}>
                        {title}
                    </AppText>
                    <AppText variant="secondary">
                        {kind === 'web'
                            ? formatHost(url ?? '')
                            : joinLabels(
                                  citation.sourceLabel !== title && citation.sourceLabel,
                                  t('source.page', { page }),
                                  citation.section,
                              )}
                    </AppText>
                    <View className="flex-row flex-wrap gap-1.5">
                        <Badge label={t('source.found')} tone="success" icon="checkmark" />
                        {isRetracted && (
                            <Badge label={t('source.retracted')} tone="error" icon="warning" />
                        )}
                        {document?.isAbstractOnly && <Badge label={t('source.abstractOnly')} />}
                    </View>
                </View>
                <View className="-mr-2.5 w-9 items-end">
                    <IconButton
                        icon="close-circle"
                        label={t('common:close')}
                        color="outline"
                        size={28}
                        onPress={onClose}
                    />
                </View>
            </View>
            <View className="rounded-card bg-background p-3.5">
                <AppText variant="reading" color="on-surface-variant" selectable>
                    {textBefore && `…${textBefore} `}
                    <AppText variant="reading" color="on-highlight" className="bg-highlight-yellow">
                        {quote}
                    </AppText>
                    {textAfter && ` ${textAfter}…`}
                </AppText>
            </View>
        </Sheet>
    );
};

export default CitationPreview;
