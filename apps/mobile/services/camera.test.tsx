import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { createRef } from 'react';
import { deviceCamera, type CameraHandle } from './camera';

function renderPreview(isTorchOn = false) {
  const ref = createRef<CameraHandle>();
  render(
    <deviceCamera.Preview
      ref={ref}
      isTorchOn={isTorchOn}
      onReady={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return ref.current!;
}

test('returns the URI of the photo', async () => {
  const photo = { uri: 'photo.jpg', width: 3024, height: 4032, format: 'jpg' } as const;
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValueOnce(photo);

  expect(await renderPreview().takePhoto()).toBe('photo.jpg');
});

test('rejects when the native view returns no photo', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementationOnce(jest.fn());

  await expect(renderPreview().takePhoto()).rejects.toThrow('no photo');
});

test('turns on the torch of the back camera', () => {
  renderPreview(true);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'back',
    enableTorch: true,
  });
});

test('reports a denied permission', async () => {
  const denial = {
    granted: false,
    status: PermissionStatus.DENIED,
    canAskAgain: false,
    expires: 0,
  };
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValueOnce(denial);

  expect(await deviceCamera.requestPermission()).toBe(false);
});
