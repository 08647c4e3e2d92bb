import React, { useEffect, useId } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import DialogHost from '@/src/components/alert/DialogHost';
import { useDialogStore } from '@/src/components/alert/useDialogStore';
import ToastHost from '@/src/components/toast/ToastHost';

/** The ids of the active hosts, from the root window to the frontmost Modal. */
const useHostStack = create<{ ids: string[] }>(() => ({ ids: [] }));

interface OverlayHostProps extends React.PropsWithChildren {
    isActive?: boolean;
}

/**
 * Draws dialogs and toasts over `children` while this is the frontmost window. They cannot be
 * Modals of their own: iOS does not present a Modal from beneath another one.
 */
const OverlayHost: React.FC<OverlayHostProps> = ({ isActive = true, children }) => {
    const id = useId();
    const isFrontmost = useHostStack((state) => state.ids.at(-1) === id);
    const hasDialog = useDialogStore((state) => state.request !== null);

    useEffect(() => {
        if (!isActive) {
            return;
        }
        useHostStack.setState(({ ids }) => ({ ids: [...ids, id] }));
        return () =>
            useHostStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id, isActive]);

    return (
        <View className="flex-1">
            <View collapsable={false} aria-hidden={isFrontmost && hasDialog} className="flex-1">
                {children}
            </View>
            {isFrontmost && <DialogHost />}
            {isFrontmost && <ToastHost />}
        </View>
    );
};

export default OverlayHost;
