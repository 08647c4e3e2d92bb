import React from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { cancelDialog, useDialogStore } from '@/src/components/alert/useDialogStore';
import { usePresence } from '@/src/hooks/usePresence';
import ThemeScope from '@/src/theme/ThemeScope';

import OverlayHost from './OverlayHost';
import SheetPanel, { type SheetContentProps } from './SheetPanel';

interface SheetProps extends SheetContentProps {
    isVisible: boolean;
}

/** A bottom sheet in a native Modal, which confines focus and returns it on close. */
const Sheet: React.FC<SheetProps> = ({ isVisible, ...contentProps }) => {
    const { isMounted, progress } = usePresence(isVisible);

    // A Modal receives Android's back button before any BackHandler does.
    const handleRequestClose = () =>
        useDialogStore.getState().request ? cancelDialog() : contentProps.onClose();

    if (!isMounted) {
        return null;
    }
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={contentProps.title}
            onRequestClose={handleRequestClose}
        >
            <GestureHandlerRootView>
                <ThemeScope>
                    <OverlayHost isActive={isVisible}>
                        <SheetPanel role="group" progress={progress} {...contentProps} />
                    </OverlayHost>
                </ThemeScope>
            </GestureHandlerRootView>
        </Modal>
    );
};

export default Sheet;
