import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '@/services/camera';

/** The browser preview serves this file from dev/public. */
export const SAMPLE_INVOICE_URI = '/sample-invoice.jpg';

export class FakeCamera implements Camera {
  isPermitted = true;
  /** When false, the preview reports an error. */
  isAvailable = true;
  openedSettingsCount = 0;
  private photoCount = 0;

  /** `createPhoto` returns the URI of photo `number`, counted from 1. */
  constructor(public createPhoto: (number: number) => string) {}

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async openSettings(): Promise<void> {
    this.openedSettingsCount += 1;
  }

  async takePhoto(): Promise<string> {
    this.photoCount += 1;
    return this.createPhoto(this.photoCount);
  }

  readonly Preview = (props: CameraPreviewProps): ReactElement => (
    <FakeCameraPreview camera={this} {...props} />
  );
}

function FakeCameraPreview({
  camera,
  ref,
  onReady,
  onError,
}: CameraPreviewProps & { camera: FakeCamera }): ReactElement {
  const reportState = useEffectEvent(() => (camera.isAvailable ? onReady() : onError()));
  useEffect(() => reportState(), []);
  useImperativeHandle(ref, () => camera);

  return <Image source={{ uri: SAMPLE_INVOICE_URI }} style={StyleSheet.absoluteFill} />;
}
