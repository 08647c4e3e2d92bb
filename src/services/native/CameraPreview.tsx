import { CameraView } from 'expo-camera';
import { type FC, useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps } from '../types';

const JPEG_QUALITY = 0.9;
const FILL_STYLE = { flex: 1 };

const CameraPreview: FC<CameraPreviewProps> = ({ ref, onReady, onError }) => {
    const cameraRef = useRef<CameraView>(null);

    useImperativeHandle(ref, () => ({
        takePhoto: async () => {
            const photo = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
            if (!photo) {
                throw new Error('takePhoto() was called on an unmounted camera');
            }
            return photo.uri;
        },
    }));

    return (
        <CameraView
            ref={cameraRef}
            // With a ratio, Android shows the whole frame instead of cropping it to the view.
            ratio="4:3"
            style={FILL_STYLE}
            onCameraReady={onReady}
            onMountError={onError}
        />
    );
};

export default CameraPreview;
