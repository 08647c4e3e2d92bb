export type AuthParamList = {
    SignIn: undefined;
};
