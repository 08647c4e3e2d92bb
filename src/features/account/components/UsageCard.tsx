import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import Card from '@/src/components/common/Card';
import { formatBytes, formatLongDate } from '@/src/i18n/format';

import UsageRow from './UsageRow';

const BUTTON_CLASS_NAME = 'max-w-full grow basis-[7.5rem]';

interface UsageCardProps {
    user: User;
    onBuyCredits: () => void;
    onUpgrade: () => void;
}

const UsageCard: React.FC<UsageCardProps> = ({ user, onBuyCredits, onUpgrade }) => {
    const { t } = useTranslation('account');
    const isStorageFull = user.storageBytes >= user.storageLimitBytes;

    return (
        <Card className="gap-3.5 p-3.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <AppText variant="display">
                    {user.creditsBalance.toLocaleString()}{' '}
                    <AppText>{t('usage.creditsLeft', { count: user.creditsBalance })}</AppText>
                </AppText>
                <AppText variant="secondary">
                    {t('usage.resets', { date: formatLongDate(user.creditsResetAt) })}
                </AppText>
            </View>
            <UsageRow
                label={t('usage.monthly')}
                value={t('usage.fraction', {
                    value: user.monthlyCredits.toLocaleString(),
                    limit: user.monthlyCreditAllowance.toLocaleString(),
                })}
                progress={user.monthlyCredits / user.monthlyCreditAllowance}
                isAtLimit={user.creditsBalance === 0}
            />
            {user.packCredits > 0 && (
                <UsageRow
                    label={t('usage.pack')}
                    value={t('usage.packValue', { credits: user.packCredits.toLocaleString() })}
                />
            )}
            <UsageRow
                label={t('usage.storage')}
                value={t('usage.fraction', {
                    value: formatBytes(user.storageBytes),
                    limit: formatBytes(user.storageLimitBytes),
                })}
                progress={user.storageBytes / user.storageLimitBytes}
                isAtLimit={isStorageFull}
            />
            {isStorageFull && <Banner tone="warning" message={t('usage.storageFull')} />}
            <View className="flex-row flex-wrap gap-2 pt-0.5">
                <Button
                    variant="tonal"
                    label={t('usage.buyCredits')}
                    onPress={onBuyCredits}
                    className={BUTTON_CLASS_NAME}
                />
                {user.plan === 'free' && (
                    <Button
                        label={t('usage.upgrade')}
                        onPress={onUpgrade}
                        className={BUTTON_CLASS_NAME}
                    />
                )}
            </View>
        </Card>
    );
};

export default UsageCard;
