import React, { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import type { Citation } from '@/src/api/types';
import { showActionMenu } from '@/src/components/alert/dialogs';
import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Icon from '@/src/components/common/Icon';
import SectionTitle from '@/src/components/common/SectionTitle';
import { showErrorToast } from '@/src/components/toast/showToast';
import { trackPress } from '@/src/hooks/useFocusReturn';

import { useRequest } from '../hooks/useRequest';
import { buildBibliography } from '../references/bibliography';
import {
    REFERENCE_STYLES,
    referenceTable,
    refreshReferences,
    setReferenceStyle,
    useReferenceStyle,
} from '../references/referenceCache';

interface ReferenceListProps {
    draftId: string;
    citations: Citation[];
}

const ReferenceList: React.FC<ReferenceListProps> = ({ draftId, citations }) => {
    const { t } = useTranslation(['drafts', 'common']);
    const style = useReferenceStyle();
    const lists = referenceTable.useStore(({ records }) => records.get(draftId)?.lists);
    const refresh = useRequest(
        useCallback(() => refreshReferences(draftId, citations), [draftId, citations]),
    );
    const { entries, isSimplified } = buildBibliography(citations, style, lists);
    const styleName = t(`references.styles.${style}`);

    const handleChangeStyle = () =>
        showActionMenu({
            title: t('references.style'),
            actions: REFERENCE_STYLES.map((option) => ({
                label: t(`references.styles.${option}`),
                isSelected: option === style,
                onPress: () => void setReferenceStyle(option).catch(showErrorToast),
            })),
        });

    const styleButton = (
        <Pressable
            role="button"
            aria-label={t('references.changeStyle', { style: styleName })}
            onPress={trackPress(handleChangeStyle)}
            className="min-h-11 min-w-11 flex-row items-center justify-end gap-1 active:opacity-50"
        >
            <AppText variant="secondaryStrong" color="primary">
                {styleName}
            </AppText>
            <Icon name="caret-down" size={12} color="primary" />
        </Pressable>
    );

    return (
        <View className="gap-2.5">
            <SectionTitle
                title={t('references.title')}
                trailing={styleButton}
                className="flex-wrap border-b border-divider"
            />
            {entries.map(({ sourceId, runs }) => (
                <AppText key={sourceId} variant="quote">
                    {runs.map(({ text, isItalic }, index) => (
                        <Text key={index} className={isItalic ? 'font-serif-italic' : ''}>
                            {text}
                        </Text>
                    ))}
                </AppText>
            ))}
            {isSimplified && Boolean(refresh.error) && (
                <Banner
                    message={t('references.simplified')}
                    actionLabel={t('common:retry')}
                    onAction={refresh.retry}
                />
            )}
        </View>
    );
};

export default ReferenceList;
