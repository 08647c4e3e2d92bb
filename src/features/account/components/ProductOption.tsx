import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Icon from '@/src/components/common/Icon';
import { formatBytes } from '@/src/i18n/format';
import type { Product } from '@/src/services/types';

import { PRO_PRODUCT_ID, PRO_STORAGE_BYTES, PRODUCT_CREDITS } from '../products';
import IconList from './IconList';

interface ProductOptionProps {
    product: Product;
    isSelected: boolean;
    isDisabled: boolean;
    onSelect: () => void;
}

const ProductOption: React.FC<ProductOptionProps> = ({
    product,
    isSelected,
    isDisabled,
    onSelect,
}) => {
    const { t } = useTranslation('account');
    const isPro = product.id === PRO_PRODUCT_ID;
    const credits = PRODUCT_CREDITS[product.id].toLocaleString();
    const title = isPro ? t('plan.pro') : t('paywall.pack', { credits });
    const period = isPro ? ` ${t('paywall.perMonth')}` : '';
    const benefits = isPro
        ? [
              t('paywall.proCredits', { credits }),
              t('paywall.proStorage', { limit: formatBytes(PRO_STORAGE_BYTES) }),
          ]
        : [];

    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            aria-label={[title, product.displayPrice + period, ...benefits].join(', ')}
            disabled={isDisabled}
            onPress={() => onSelect()}
            className={`gap-2 rounded-card active:opacity-70 ${isSelected ? 'border-2 border-primary p-3' : 'border border-divider p-[13px]'}`}
        >
            <View className="flex-row items-center gap-3">
                <Icon
                    name={isSelected ? 'radio-button-on' : 'ellipse-outline'}
                    color={isSelected ? 'primary' : 'outline'}
                />
                <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
                    <AppText variant={isPro ? 'header' : 'bodyStrong'}>{title}</AppText>
                    <AppText variant="button">
                        {product.displayPrice}
                        <AppText variant="secondary">{period}</AppText>
                    </AppText>
                </View>
            </View>
            {isPro && (
                <IconList
                    color="success"
                    items={benefits.map((text) => ({ icon: 'checkmark', text }))}
                />
            )}
        </Pressable>
    );
};

export default ProductOption;
