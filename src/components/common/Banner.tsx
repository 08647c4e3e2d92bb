import React from 'react';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface BannerProps {
    message: string;
    tone?: Tone;
    icon?: IconName;
    actionLabel?: string;
    onAction?: () => void;
    className?: string;
}

/** A status line with an optional action. One with the error tone is announced. */
const Banner: React.FC<BannerProps> = ({
    message,
    tone = 'neutral',
    icon = tone === 'neutral' ? 'information-circle-outline' : 'alert-circle-outline',
    actionLabel,
    onAction,
    className = '',
}) => {
    const { className: toneClassName, color } = TONES[tone];
    useAnnouncement(tone === 'error' ? message : null);

    return (
        <View
            role={tone === 'error' ? 'alert' : undefined}
            className={`min-h-11 flex-row items-center gap-2.5 rounded-card px-3.5 ${toneClassName} ${className}`}
        >
            <Icon name={icon} size={20} color={color} />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
                <AppText color={color} className="shrink grow basis-[8rem] py-2.5">
                    {message}
                </AppText>
                {onAction && (
                    <Pressable
                        role="button"
                        aria-label={actionLabel}
                        onPress={() => onAction()}
                        className="min-h-11 min-w-11 max-w-full justify-center active:opacity-50"
                    >
                        <AppText
                            variant="bodyStrong"
                            color={tone === 'neutral' ? 'primary' : color}
                        >
                            {actionLabel}
                        </AppText>
                    </Pressable>
                )}
            </View>
        </View>
    );
};

export default Banner;
