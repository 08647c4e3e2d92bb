import React from 'react';
import { View } from 'react-native';

import Card from './Card';

/** A card of rows with a divider between each two. */
const ListGroup: React.FC<React.PropsWithChildren> = ({ children }) => (
    <Card>
        {React.Children.toArray(children).map((child, index) => (
            <React.Fragment key={React.isValidElement(child) ? child.key : index}>
                {index > 0 && <View className="mx-3.5 h-px bg-divider" />}
                {child}
            </React.Fragment>
        ))}
    </Card>
);

export default ListGroup;
