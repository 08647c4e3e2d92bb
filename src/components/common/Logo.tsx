import React from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

interface LogoProps {
    size?: number;
}

const Logo: React.FC<LogoProps> = ({ size = 60 }) => {
    const { t } = useTranslation();

    return (
        <View
            accessible
            role="img"
            aria-label={t('appName')}
            className="items-center justify-center bg-primary"
            style={{ width: size, height: size, borderRadius: size * 0.26 }}
        >
            <Text
                allowFontScaling={false}
                className="font-serif-semibold text-on-primary"
                style={{ fontSize: size * 0.52, lineHeight: size * 0.8, marginTop: size * -0.06 }}
            >
                [p]
            </Text>
        </View>
    );
};

export default Logo;
