import React from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/src/hooks/useBottomInset';

import KeyboardAvoider from './KeyboardAvoider';

interface ScreenProps extends React.PropsWithChildren {
    header?: React.ReactNode;
    /** A bar that stays above the keyboard and the home indicator. */
    footer?: React.ReactNode;
    /** Puts `children` in a padded, centred, scrolling column. */
    isScrollable?: boolean;
    refreshControl?: ScrollViewProps['refreshControl'];
    background?: 'background' | 'surface';
}

const Screen: React.FC<ScreenProps> = ({
    header,
    footer,
    isScrollable = false,
    refreshControl,
    background = 'background',
    children,
}) => {
    const insets = useSafeAreaInsets();
    const bottomInset = useBottomInset();

    return (
        <View
            className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-background'}`}
            style={{ paddingLeft: insets.left, paddingRight: insets.right }}
        >
            <KeyboardAvoider bottomInset={bottomInset}>
                {header ?? <View style={{ height: insets.top }} />}
                {isScrollable ? (
                    <ScrollView
                        refreshControl={refreshControl}
                        keyboardShouldPersistTaps="handled"
                        contentContainerClassName="w-full max-w-column grow gap-3 self-center p-4"
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View className="flex-1">{children}</View>
                )}
                {Boolean(footer) && (
                    <View className="border-t border-divider bg-surface">
                        <View className="w-full max-w-column self-center px-4 py-2.5">
                            {footer}
                        </View>
                    </View>
                )}
                <View className={footer ? 'bg-surface' : ''} style={{ height: bottomInset }} />
            </KeyboardAvoider>
        </View>
    );
};

export default Screen;
