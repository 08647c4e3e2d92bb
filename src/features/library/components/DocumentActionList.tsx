import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/src/api/types';
import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import { useCollections } from '@/src/stores/useCollectionsStore';
import { useDownload } from '@/src/stores/useDownloadsStore';
import { formatHost } from '@/src/utils/labels';

import { getAskAction, getDownloadAction } from '../documentActions';

interface DocumentActionListProps {
    document: Document;
    onDelete: () => void;
}

const DocumentActionList: React.FC<DocumentActionListProps> = ({ document, onDelete }) => {
    const { id, title, doi, collectionIds } = document;
    const { t } = useTranslation('library');
    const navigation = useNavigation();
    const collections = useCollections().filter((item) => collectionIds.includes(item.id));
    const downloadAction = getDownloadAction(id, useDownload(id).status);
    const askAction = getAskAction(navigation, id);
    const url = document.url ?? (doi && `https://doi.org/${encodeURI(doi)}`);

    return (
        <>
            <ListGroup>
                <ListRow
                    icon="folder-outline"
                    title={t('collections.title')}
                    subtitle={collections.map(({ name }) => name).join(', ')}
                    onPress={() => navigation.navigate('AddToCollection', { documentIds: [id] })}
                />
                {document.processing === 'ready' && (
                    <ListRow
                        icon={askAction.icon}
                        title={askAction.label}
                        onPress={askAction.onPress}
                    />
                )}
                {url ? (
                    <ListRow
                        icon="globe-outline"
                        title={t('details.openSource')}
                        subtitle={formatHost(url)}
                        onPress={() => navigation.navigate('WebSource', { url, title })}
                    />
                ) : null}
                <ListRow
                    icon={downloadAction.icon}
                    title={downloadAction.label}
                    showChevron={false}
                    onPress={downloadAction.onPress}
                />
            </ListGroup>
            <ListGroup>
                <ListRow
                    isDestructive
                    icon="trash-outline"
                    title={t('details.delete')}
                    showChevron={false}
                    onPress={onDelete}
                />
            </ListGroup>
        </>
    );
};

export default DocumentActionList;
