import React, { useState } from 'react';

import { useDownload } from '@/src/stores/useDownloadsStore';

import { getDeleteAction, getDownloadAction } from '../documentActions';
import { useLibraryViewStore } from '../useLibraryViewStore';
import DocumentCard, { type DocumentCardProps } from './DocumentCard';
import SwipeActions from './SwipeActions';

const SwipeableDocumentCard: React.FC<DocumentCardProps> = (props) => {
    const { document } = props;
    const { status } = useDownload(document.id);
    const isSelecting = useLibraryViewStore(({ selectedIds }) => selectedIds !== null);
    const [isSwiped, setIsSwiped] = useState(false);

    return (
        <SwipeActions
            isEnabled={!isSelecting}
            isSwiped={isSwiped}
            onSwipedChange={setIsSwiped}
            actions={[getDownloadAction(document.id, status), getDeleteAction(document)]}
        >
            {/* The release that ends a swipe must not count as a tap. */}
            <DocumentCard {...props} isDisabled={isSwiped} />
        </SwipeActions>
    );
};

export default React.memo(SwipeableDocumentCard);
