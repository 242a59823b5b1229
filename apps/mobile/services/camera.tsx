import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import {
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` may be called only after this. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt unless the user has already decided. */
  requestPermission(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The back camera's live picture, which fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

function DeviceCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await viewRef.current?.takePictureAsync({ shutterSound: false });
      if (!photo) {
        throw new Error('takePictureAsync returned no photo');
      }
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openSettings,
  Preview: DeviceCameraPreview,
};
