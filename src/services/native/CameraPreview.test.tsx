import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import type { CameraHandle } from '../types';
import CameraPreview from './CameraPreview';

jest.mock('expo-camera', () => {
    const { useImperativeHandle } = jest.requireActual('react');
    return {
        CameraView: function CameraView({ ref }: { ref: unknown }) {
            useImperativeHandle(ref, () => ({
                takePictureAsync: async () => ({ uri: 'file:///cache/photo.jpg' }),
            }));
            return null;
        },
    };
});

test('resolves to the URI of the photo', async () => {
    const ref = createRef<CameraHandle>();
    render(<CameraPreview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

    expect(await ref.current?.takePhoto()).toBe('file:///cache/photo.jpg');
});
