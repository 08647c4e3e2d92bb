import React, { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type Text } from 'react-native';

import AppText, { type TextVariant } from '@/src/components/common/AppText';

interface OverlayTitleProps {
    title: string;
    variant?: TextVariant;
    className?: string;
}

/** The heading of a sheet or dialog. The screen reader's focus moves to it when it mounts. */
const OverlayTitle: React.FC<OverlayTitleProps> = ({ title, variant = 'header', className }) => {
    const titleRef = useRef<Text>(null);

    useEffect(() => {
        // Only VoiceOver and TalkBack take focus events.
        const hasFocusEvents = Platform.OS === 'ios' || Platform.OS === 'android';
        if (hasFocusEvents && titleRef.current) {
            AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
        }
    }, []);

    return (
        <AppText
            ref={titleRef}
            variant={variant}
            role="heading"
            numberOfLines={3}
            className={className}
        >
            {title}
        </AppText>
    );
};

export default OverlayTitle;
