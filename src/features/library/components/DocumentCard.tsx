import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Document } from '@/src/api/types';
import Icon from '@/src/components/common/Icon';
import IconButton from '@/src/components/common/IconButton';
import { translateError } from '@/src/i18n/translateError';
import { useDownload } from '@/src/stores/useDownloadsStore';

import { showDocumentMenu } from '../documentActions';
import { formatByline, SOURCE_ICONS } from '../documentLabels';
import type { ReaderTarget } from '../types';
import { toggleSelection, useLibraryViewStore } from '../useLibraryViewStore';
import CardStatusRow from './CardStatusRow';
import CardSummary from './CardSummary';
import DocumentStatus from './DocumentStatus';
import DownloadIndicator from './DownloadIndicator';

export interface DocumentCardProps {
    document: Document;
    /** The collection that the list is filtered by. */
    collectionId?: string;
    /** Whether the document is open in the other pane. */
    isOpen: boolean;
    isDisabled?: boolean;
    onOpen: (target: ReaderTarget) => void;
}

const DocumentCard: React.FC<DocumentCardProps> = (props) => {
    const { document, collectionId, isOpen, isDisabled = false, onOpen } = props;
    const { id, title } = document;
    const { t } = useTranslation(['library', 'common']);
    const navigation = useNavigation();
    const download = useDownload(id);
    const isChecked = useLibraryViewStore(({ selectedIds }) => selectedIds?.has(id));
    const isSelecting = isChecked !== undefined;
    const byline = formatByline(document);

    const pressProps = {
        disabled: isDisabled,
        onPress: () => (isSelecting ? toggleSelection(id) : onOpen({ documentId: id })),
        onLongPress: () => toggleSelection(id),
    };
    const handleShowMenu = () =>
        showDocumentMenu(document, { navigation, collectionId, downloadStatus: download.status });

    const trailingControl = isSelecting ? (
        <View className="h-11 w-11 items-center justify-center">
            <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                color={isChecked ? 'primary' : 'outline'}
            />
        </View>
    ) : (
        <IconButton
            icon="ellipsis-horizontal"
            size={20}
            color="on-surface-variant"
            label={t('actions.forItem', { action: t('common:more'), title })}
            onPress={handleShowMenu}
        />
    );

    // The whole card takes taps. Only its summary is a control, so that no button is inside another.
    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            className={`rounded-card ${(isChecked ?? isOpen) ? 'bg-primary-container' : 'bg-surface active:bg-surface-variant'}`}
            {...pressProps}
        >
            <Pressable
                role={isSelecting ? 'checkbox' : 'button'}
                aria-checked={isChecked}
                aria-label={`${title}, ${byline}`}
                className="active:opacity-60"
                {...pressProps}
            >
                <CardSummary title={title} byline={byline} document={document} />
            </Pressable>
            <CardStatusRow
                icon={SOURCE_ICONS[document.source]}
                errorMessage={
                    document.processing === 'failed'
                        ? translateError(document.failureCode)
                        : undefined
                }
                trailing={
                    <>
                        <DownloadIndicator status={download.status} progress={download.progress} />
                        {trailingControl}
                    </>
                }
            >
                <DocumentStatus document={document} showActions={!isSelecting} />
            </CardStatusRow>
        </Pressable>
    );
};

export default React.memo(DocumentCard);
