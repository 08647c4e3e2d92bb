import React, { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type Text } from 'react-native';

import AppText from '@/src/components/common/AppText';

interface OverlayTitleProps {
    title: string;
    className?: string;
}

/** The heading of a sheet or dialog. The screen reader's focus moves to it when it mounts. */
const OverlayTitle: React.FC<OverlayTitleProps> = ({ title, className }) => {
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
            variant="header"
            role="heading"
            numberOfLines={3}
            className={className}
        >
            {title}
        </AppText>
    );
};

export default OverlayTitle;
