import React from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

interface KeyboardAvoiderProps extends React.PropsWithChildren {
    /** Bottom padding inside `children` that the keyboard may cover. */
    bottomInset?: number;
}

/** Fills a parent that starts at the top of the window, and shrinks to stay above the keyboard. */
const KeyboardAvoider: React.FC<KeyboardAvoiderProps> = ({ bottomInset = 0, children }) => (
    <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1, pointerEvents: 'box-none' }}
    >
        {children}
    </KeyboardAvoidingView>
);

export default KeyboardAvoider;
