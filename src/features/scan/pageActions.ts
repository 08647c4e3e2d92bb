import { showActionMenu, showConfirm } from '@/src/components/alert/dialogs';
import { showErrorToast } from '@/src/components/toast/showToast';
import { announce } from '@/src/hooks/useAnnouncement';
import i18n from '@/src/i18n';

import { deletePage, getScan, movePage } from './useScanStore';

const t = i18n.getFixedT(null, 'scan');

export const reorderPage = (fromIndex: number, toIndex: number): void => {
    movePage(fromIndex, toIndex).catch(showErrorToast);
    announce(t('page.moved', { number: toIndex + 1, count: getScan().pagePaths.length }));
};

/** Offers the moves that dragging makes, as buttons. */
export const showMoveMenu = (pageIndex: number): void => {
    const lastIndex = getScan().pagePaths.length - 1;
    const moves = [
        { key: 'moveToStart', icon: 'arrow-up-circle-outline', toIndex: 0 },
        { key: 'moveUp', icon: 'arrow-up', toIndex: pageIndex - 1 },
        { key: 'moveDown', icon: 'arrow-down', toIndex: pageIndex + 1 },
        { key: 'moveToEnd', icon: 'arrow-down-circle-outline', toIndex: lastIndex },
    ] as const;
    showActionMenu({
        title: t('page.move', { number: pageIndex + 1 }),
        actions: moves
            .filter(({ toIndex }) => toIndex !== pageIndex && toIndex >= 0 && toIndex <= lastIndex)
            .map(({ key, icon, toIndex }) => ({
                label: t(`page.${key}`),
                icon,
                onPress: () => reorderPage(pageIndex, toIndex),
            })),
    });
};

export const confirmPageDeletion = async (pagePath: string, pageIndex: number): Promise<void> => {
    const isConfirmed = await showConfirm({
        title: t('page.deleteTitle', { number: pageIndex + 1 }),
        confirmLabel: i18n.t('delete'),
        isDestructive: true,
    });
    if (isConfirmed) await deletePage(pagePath).catch(showErrorToast);
};
