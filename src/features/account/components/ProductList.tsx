import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SectionTitle from '@/src/components/common/SectionTitle';
import type { Product, ProductId } from '@/src/services/types';

import { PRO_PRODUCT_ID } from '../products';
import ProductOption from './ProductOption';

interface ProductListProps {
    products: Product[];
    selectedId: ProductId | undefined;
    isDisabled: boolean;
    onSelect: (productId: ProductId) => void;
}

const ProductList: React.FC<ProductListProps> = ({
    products,
    selectedId,
    isDisabled,
    onSelect,
}) => {
    const { t } = useTranslation('account');
    const plans = products.filter(({ id }) => id === PRO_PRODUCT_ID);
    const packs = products.filter(({ id }) => id !== PRO_PRODUCT_ID);

    const renderOption = (product: Product) => (
        <ProductOption
            key={product.id}
            product={product}
            isSelected={product.id === selectedId}
            isDisabled={isDisabled}
            onSelect={() => onSelect(product.id)}
        />
    );

    return (
        <View role="radiogroup" className="gap-2.5">
            {plans.map(renderOption)}
            {packs.length > 0 && (
                <SectionTitle title={t('paywall.packsTitle')} className="pt-1.5" />
            )}
            {packs.map(renderOption)}
        </View>
    );
};

export default ProductList;
