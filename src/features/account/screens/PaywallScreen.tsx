import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import Skeleton from '@/src/components/common/Skeleton';
import SheetScreen from '@/src/components/layout/SheetScreen';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import type { RootScreenProps } from '@/src/navigation/types';
import { getServices } from '@/src/services/registry';
import type { ProductId } from '@/src/services/types';
import { useAccountStore } from '@/src/stores/useAccountStore';

import ProductList from '../components/ProductList';
import WaitingRow from '../components/WaitingRow';
import {
    describePaywallReason,
    selectDefaultProduct,
    selectOfferedProducts,
} from '../paywallOffer';
import { PRO_PRODUCT_ID } from '../products';
import { describePurchaseError, isBillingFailure, restoreWithFeedback } from '../purchaseFeedback';
import { useLoadedValue } from '../useLoadedValue';
import { usePurchase } from '../usePurchase';

const loadProducts = () => getServices().billing.getProducts();

const PaywallScreen: React.FC<Pick<RootScreenProps<'Paywall'>, 'route'>> = ({ route }) => {
    const { t } = useTranslation(['account', 'common']);
    const navigation = useNavigation();
    const user = useAccountStore((account) => account.user);
    const products = useLoadedValue(loadProducts);
    const purchase = usePurchase(navigation.goBack);
    const restore = useAsyncAction(restoreWithFeedback);
    const [chosenId, setChosenId] = useState<ProductId | null>(null);

    if (!user) {
        return null;
    }
    const reason = route.params?.reason ?? 'upgrade';
    const offeredProducts = selectOfferedProducts(products.value ?? [], user, reason);
    const selectedProduct =
        offeredProducts.find(({ id }) => id === chosenId) ??
        selectDefaultProduct(offeredProducts, reason);

    const renderProducts = () => {
        if (products.value) {
            return (
                <ProductList
                    products={offeredProducts}
                    selectedId={selectedProduct?.id}
                    isDisabled={purchase.isWaiting}
                    onSelect={setChosenId}
                />
            );
        }
        if (isBillingFailure(products.error, 'unavailable')) {
            return <Banner message={t('purchases.unavailable')} />;
        }
        if (products.error) {
            return (
                <Banner
                    tone="error"
                    message={describePurchaseError(products.error)}
                    actionLabel={t('common:retry')}
                    onAction={products.retry}
                />
            );
        }
        return (
            <View
                accessible
                role="progressbar"
                aria-label={t('paywall.loading')}
                className="gap-2.5"
            >
                <Skeleton className="h-28" />
                <Skeleton className="h-12" />
                <Skeleton className="h-12" />
            </View>
        );
    };

    const renderActions = () => {
        if (purchase.isWaiting) {
            return <WaitingRow message={t('paywall.waiting')} onCancel={purchase.cancel} />;
        }
        if (!selectedProduct) {
            return <Button variant="tonal" label={t('common:ok')} onPress={navigation.goBack} />;
        }
        return (
            <>
                {purchase.errorMessage && <Banner tone="error" message={purchase.errorMessage} />}
                <Button
                    label={t('paywall.continue')}
                    onPress={() => purchase.start(selectedProduct.id)}
                />
                <Button
                    variant="text"
                    label={t('purchases.restore')}
                    isLoading={restore.isPending}
                    onPress={restore.run}
                />
            </>
        );
    };

    return (
        <SheetScreen
            title={t(`paywall.title.${reason}`)}
            titleVariant="title"
            onClose={navigation.goBack}
            footer={renderActions()}
        >
            <AppText color="on-surface-variant">{describePaywallReason(user, reason)}</AppText>
            {renderProducts()}
            {offeredProducts.some(({ id }) => id === PRO_PRODUCT_ID) && (
                <AppText variant="secondary">{t('paywall.renewal')}</AppText>
            )}
        </SheetScreen>
    );
};

export default PaywallScreen;
