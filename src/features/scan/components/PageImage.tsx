import { Image } from 'expo-image';
import React, { useEffect, useState } from 'react';
import { View } from 'react-native';

import { showErrorToast } from '@/src/components/toast/showToast';
import { getServices } from '@/src/services/registry';

const FILL_STYLE = { flex: 1 };

interface PageImageProps {
    path: string;
    contentFit: 'cover' | 'contain';
    className: string;
}

const PageImage: React.FC<PageImageProps> = ({ path, contentFit, className }) => {
    const [uri, setUri] = useState<string | null>(null);

    useEffect(() => {
        getServices().files.getUri(path).then(setUri, showErrorToast);
    }, [path]);

    // Without a disk cache, deleting a page leaves no copy of it.
    return (
        <View aria-hidden className={`overflow-hidden bg-surface-variant ${className}`}>
            <Image source={uri} contentFit={contentFit} cachePolicy="memory" style={FILL_STYLE} />
        </View>
    );
};

export default PageImage;
