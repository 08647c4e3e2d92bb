import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import SectionTitle from '@/src/components/common/SectionTitle';
import Sheet from '@/src/components/layout/Sheet';

import { reorderPage } from '../pageActions';
import PageCard from './PageCard';
import PageImage from './PageImage';

/** Replaces the library's default, which makes the dragged card translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

interface PageListProps {
    pagePaths: string[];
    header: React.ReactNode;
    onRetake: (pagePath: string) => void;
}

const PageList: React.FC<PageListProps> = ({ pagePaths, header, onRetake }) => {
    const { t } = useTranslation('scan');
    // The page outlives `isVisible`, so that the sheet keeps its content while it slides out.
    const [preview, setPreview] = useState({ path: '', index: 0, isVisible: false });
    const canMove = pagePaths.length > 1;

    return (
        <>
            <ReorderableList
                data={pagePaths}
                keyExtractor={(path) => path}
                keyboardShouldPersistTaps="handled"
                shouldUpdateActiveItem
                cellAnimations={CELL_ANIMATIONS}
                onReorder={({ from, to }) => reorderPage(from, to)}
                ListHeaderComponent={
                    <View className="w-full max-w-column gap-3 self-center p-4 pb-2.5">
                        {header}
                        <SectionTitle
                            title={t(canMove ? 'reorderTitle' : 'pagesTitle')}
                            className="pt-1.5"
                        />
                    </View>
                }
                renderItem={({ item: path, index }) => (
                    <PageCard
                        path={path}
                        index={index}
                        canMove={canMove}
                        onPreview={() => setPreview({ path, index, isVisible: true })}
                        onRetake={() => onRetake(path)}
                    />
                )}
            />
            <Sheet
                isVisible={preview.isVisible}
                title={t('page.name', { number: preview.index + 1 })}
                isScrollable={false}
                onClose={() => setPreview({ ...preview, isVisible: false })}
            >
                <PageImage
                    path={preview.path}
                    contentFit="contain"
                    className="h-[560px] shrink rounded-card"
                />
            </Sheet>
        </>
    );
};

export default PageList;
