import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Card from '@/src/components/common/Card';

interface ProfileCardProps {
    user: User;
}

const ProfileCard: React.FC<ProfileCardProps> = ({ user }) => {
    const { t } = useTranslation('account');
    const name = user.displayName || user.email;
    const [initial] = name;

    return (
        <Card className="flex-row items-center gap-3 p-3.5">
            <View
                aria-hidden
                className="h-11 w-11 items-center justify-center rounded-full bg-primary-container"
            >
                <AppText variant="button" color="on-primary-container" maxFontSizeMultiplier={1.5}>
                    {initial.toUpperCase()}
                </AppText>
            </View>
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
                <View className="max-w-full shrink grow">
                    <AppText variant="bodyStrong">{name}</AppText>
                    {name !== user.email && <AppText variant="secondary">{user.email}</AppText>}
                </View>
                <Badge
                    label={t(`plan.${user.plan}`)}
                    tone={user.plan === 'pro' ? 'primary' : 'neutral'}
                />
            </View>
        </Card>
    );
};

export default ProfileCard;
