export type ProductId = 'pro_monthly' | 'credits_500' | 'credits_2000';

export interface Product {
    id: ProductId;
    /** The store's localized price, such as `$4.99`. */
    displayPrice: string;
}

export interface StoreTransaction {
    productId: ProductId;
    storeTransactionId: string;
}

/** The app store. Every method rejects with `BillingError`. */
export interface Billing {
    getProducts(): Promise<Product[]>;
    purchase(productId: ProductId): Promise<StoreTransaction>;
    restore(): Promise<StoreTransaction[]>;
    /** Opens the store's subscription settings. */
    manage(): Promise<void>;
}

export type SignInProvider = 'apple' | 'google';

export interface PlatformCredential {
    idToken: string;
    authorizationCode?: string;
    /** The address that `authorizationCode` was issued to. */
    redirectUri?: string;
}

export interface PlatformSignIn {
    /** The providers that this build has a client id for. */
    providers: SignInProvider[];
    /** Resolves to `null` if the user cancels. */
    authorize(provider: SignInProvider, nonce: string): Promise<PlatformCredential | null>;
}
