import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/src/components/common/AppText';
import IconButton from '@/src/components/common/IconButton';

interface HeaderProps extends React.PropsWithChildren {
    title?: string;
    /** Replaces the title. */
    center?: React.ReactNode;
    onBack?: () => void;
    left?: React.ReactNode;
    right?: React.ReactNode;
}

/** Both sides take the width of the wider one, which keeps the title centred. */
const Header: React.FC<HeaderProps> = ({ title, center, onBack, left, right, children }) => {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const [sideWidths, setSideWidths] = useState({ left: 0, right: 0 });
    const sideStyle = { flexBasis: Math.max(sideWidths.left, sideWidths.right) };

    const renderSide = (side: 'left' | 'right', content: React.ReactNode) => (
        <View
            className={`grow flex-row ${side === 'right' ? 'justify-end' : ''}`}
            style={sideStyle}
        >
            <View
                className="flex-row items-center"
                onLayout={({ nativeEvent: { layout } }) =>
                    setSideWidths((widths) => ({ ...widths, [side]: layout.width }))
                }
            >
                {content}
            </View>
        </View>
    );

    return (
        <View className="border-b border-divider bg-surface" style={{ paddingTop: insets.top }}>
            <View className="min-h-[52px] flex-row items-center gap-1 px-1.5">
                {renderSide(
                    'left',
                    <>
                        {onBack && (
                            <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
                        )}
                        {left}
                    </>,
                )}
                {center ?? (
                    <AppText variant="header" role="heading" numberOfLines={1} className="shrink">
                        {title}
                    </AppText>
                )}
                {renderSide('right', right)}
            </View>
            {children}
        </View>
    );
};

export default Header;
