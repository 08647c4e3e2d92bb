import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import { font, foregroundStyle, frame, lineLimit, padding } from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityLayout } from 'expo-widgets';

export interface AnswerActivityProps {
    title: string;
    status: string;
    tintColor: string;
}

/** Runs in the widget extension: it can use its props and @expo/ui, and nothing else of the app. */
const AnswerActivity = (props: AnswerActivityProps): LiveActivityLayout => {
    'widget';
    const icon = <Image systemName="text.quote" color={props.tintColor} />;
    const summary = (
        <HStack spacing={12} modifiers={[padding({ all: 16 })]}>
            {icon}
            <VStack
                alignment="leading"
                spacing={2}
                modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
            >
                <Text modifiers={[font({ weight: 'semibold' }), lineLimit(2)]}>{props.title}</Text>
                <Text
                    modifiers={[
                        foregroundStyle({ type: 'hierarchical', style: 'secondary' }),
                        lineLimit(1),
                    ]}
                >
                    {props.status}
                </Text>
            </VStack>
        </HStack>
    );
    return {
        banner: summary,
        expandedBottom: summary,
        compactLeading: icon,
        compactTrailing: <Image systemName="ellipsis" color={props.tintColor} />,
        minimal: icon,
    };
};

export const answerActivity = createLiveActivity('AnswerActivity', AnswerActivity);
