import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Draft } from '@/src/api/draftTypes';
import Banner from '@/src/components/common/Banner';
import ListRow from '@/src/components/common/ListRow';
import SearchField from '@/src/components/common/SearchField';
import SheetScreen from '@/src/components/layout/SheetScreen';
import { showToast } from '@/src/components/toast/showToast';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { formatListTime } from '@/src/i18n/format';
import { translateError } from '@/src/i18n/translateError';
import type { RootScreenProps } from '@/src/navigation/types';
import { buildEmptyDraft, saveDraft, useDrafts } from '@/src/stores/useDraftsStore';
import { createId } from '@/src/utils/ids';

import Excerpt from '../components/Excerpt';
import { formatDraftSize, getDraftTitle, getExcerpt, searchDrafts } from '../draftLabels';
import { attributeQuotations } from '../editor/attribution';
import { assertWithinLimits, insertPassage } from '../editor/citedText';

const MIN_SEARCHABLE_DRAFT_COUNT = 6;

const AddToDraftScreen: React.FC<RootScreenProps<'AddToDraft'>> = ({ route, navigation }) => {
    const { t } = useTranslation('drafts');
    const drafts = useDrafts();
    const [query, setQuery] = useState('');
    const { markdown, citations } = route.params;
    const passage = attributeQuotations({ body: markdown, citations });

    const addition = useAsyncAction(async (draft: Draft) => {
        const text = insertPassage(draft, draft.body.length, passage);
        assertWithinLimits(text);
        await saveDraft(draft, { ...text, title: draft.title });
        navigation.goBack();
        showToast({
            message: t('addToDraft.added', { title: getDraftTitle(draft) }),
            tone: 'success',
            actionLabel: t('addToDraft.open'),
            onAction: () => navigation.navigate('Draft', { draftId: draft.id }),
        });
    });

    const handleChoose = (draft: Draft) => {
        if (!addition.isPending) void addition.run(draft);
    };

    const header = (
        <View>
            <View className="gap-3 px-3.5 pb-2">
                <Excerpt text={getExcerpt(passage.body)} numberOfLines={3} />
                {Boolean(addition.error) && (
                    <Banner tone="error" message={translateError(addition.error)} />
                )}
                {drafts.length >= MIN_SEARCHABLE_DRAFT_COUNT && (
                    <SearchField
                        value={query}
                        onChangeText={setQuery}
                        placeholder={t('list.search')}
                    />
                )}
            </View>
            <ListRow
                hasIconTile
                icon="add"
                title={t('newDraft')}
                showChevron={false}
                onPress={() => handleChoose(buildEmptyDraft(createId()))}
            />
        </View>
    );

    return (
        <SheetScreen title={t('addToDraft.title')} isScrollable={false} onClose={navigation.goBack}>
            <FlatList
                data={searchDrafts(drafts, query)}
                keyboardShouldPersistTaps="handled"
                className="-mx-3.5 grow-0"
                ListHeaderComponent={header}
                renderItem={({ item }) => (
                    <ListRow
                        hasIconTile
                        icon="document-text-outline"
                        title={getDraftTitle(item)}
                        subtitle={formatDraftSize(item)}
                        value={formatListTime(item.updatedAt)}
                        showChevron={false}
                        onPress={() => handleChoose(item)}
                    />
                )}
            />
        </SheetScreen>
    );
};

export default AddToDraftScreen;
