import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isWebUrl } from '@/pdf-viewer/protocol';
import type { Document } from '@/src/api/types';
import { showErrorToast } from '@/src/components/toast/showToast';
import { retryDocument } from '@/src/stores/useDocumentsStore';
import { formatHost } from '@/src/utils/labels';

const MAX_QUOTED_CHARACTERS = 1000;

export interface PaperActions {
    askAboutPaper: () => void;
    askAboutPassage: (text: string) => void;
    openDetails: () => void;
    openLink: (url: string) => void;
    retryProcessing: () => void;
}

export const usePaperActions = ({ id }: Document): PaperActions => {
    const { t } = useTranslation('reader');
    const navigation = useNavigation();
    const scope = { documentIds: [id], collectionId: null, wholeLibrary: false, web: false };

    return {
        askAboutPaper: () => navigation.navigate('Thread', { scope }),
        askAboutPassage: (text) => {
            const isLong = text.length > MAX_QUOTED_CHARACTERS;
            const excerpt = isLong ? `${text.slice(0, MAX_QUOTED_CHARACTERS)}…` : text;
            const question = t('passageQuestion', { text: excerpt });
            navigation.navigate('Thread', { scope, question });
        },
        openDetails: () => navigation.navigate('DocumentDetails', { documentId: id }),
        openLink: (url) => {
            if (isWebUrl(url)) {
                navigation.navigate('WebSource', { url, title: formatHost(url) });
            }
        },
        retryProcessing: () => void retryDocument(id).catch(showErrorToast),
    };
};
