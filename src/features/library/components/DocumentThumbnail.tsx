import React from 'react';
import { View } from 'react-native';

import { getApiUrl, getAuthHeaders } from '@/src/api/client';
import type { Document } from '@/src/api/types';
import PageIllustration from '@/src/components/common/PageIllustration';
import { getServices } from '@/src/services/registry';

const Placeholder = React.memo(PageIllustration);

interface DocumentThumbnailProps {
    document?: Pick<Document, 'id' | 'fileVersion' | 'processing'>;
    width?: number;
}

/** The document's first page, over a drawn page that shows until there is one. */
const DocumentThumbnail: React.FC<DocumentThumbnailProps> = ({ document, width = 52 }) => {
    const { AuthenticatedImage } = getServices();

    return (
        <View aria-hidden className="self-start">
            <Placeholder width={width} />
            {document?.processing === 'ready' && (
                <View className="absolute inset-px overflow-hidden rounded-[3px]">
                    <AuthenticatedImage
                        url={getApiUrl('/documents/{document_id}/thumbnail', {
                            document_id: document.id,
                        })}
                        headers={getAuthHeaders()}
                        cacheKey={`thumbnail-${document.id}-${document.fileVersion}`}
                    />
                </View>
            )}
        </View>
    );
};

export default DocumentThumbnail;
