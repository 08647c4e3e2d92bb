import { type FC, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps } from '@/src/services/types';

const captureFrame = (video: HTMLVideoElement): Promise<Blob> => {
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.convertToBlob({ type: 'image/jpeg' });
};

/** Shows the computer's camera. */
const BrowserCameraPreview: FC<CameraPreviewProps> = ({ ref, onReady, onError }) => {
    const videoRef = useRef<HTMLVideoElement>(null);
    const handleError = useEffectEvent(onError);

    useImperativeHandle(ref, () => ({
        takePhoto: async () => URL.createObjectURL(await captureFrame(videoRef.current!)),
    }));

    useEffect(() => {
        const video = videoRef.current!;
        const streamPromise = navigator.mediaDevices.getUserMedia({ video: true }).then(
            (stream) => (video.srcObject = stream),
            () => void handleError(),
        );
        return () =>
            void streamPromise.then((stream) =>
                stream?.getTracks().forEach((track) => track.stop()),
            );
    }, []);

    return (
        <video
            ref={videoRef}
            aria-hidden
            autoPlay
            muted
            style={{ flex: 1, width: '100%', minHeight: 0 }}
            onPlaying={onReady}
        />
    );
};

export default BrowserCameraPreview;
