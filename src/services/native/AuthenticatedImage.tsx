import { Image } from 'expo-image';
import type { FC } from 'react';

import type { AuthenticatedImageProps } from '../types';

const FILL_STYLE = { flex: 1 };

export const clearImageCache = async (): Promise<void> => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
};

const AuthenticatedImage: FC<AuthenticatedImageProps> = ({ url, headers, cacheKey }) => (
    <Image
        source={{ uri: url, headers, cacheKey }}
        recyclingKey={cacheKey}
        cachePolicy="memory-disk"
        contentFit="cover"
        contentPosition="top"
        style={FILL_STYLE}
    />
);

export default AuthenticatedImage;
