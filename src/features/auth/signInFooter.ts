import { createContext, type ReactNode } from 'react';

/** Lets an entry file add content below the sign-in form. */
export const SignInFooterContext = createContext<ReactNode>(null);
