import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { devicePhotoSource } from './devicePhotoSource';

const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ saveAsync: async () => ({ base64: 'AAAA' }) }),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: {},
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

it('crops the central square and resizes it to 256 px', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.jpg', width: 400, height: 300 }],
  });

  await devicePhotoSource.pickPhoto('library');

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 50,
    originY: 0,
    width: 300,
    height: 300,
  });
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 256, height: 256 });
});

it('reports a cancel', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoSource.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it('does not open the camera without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoSource.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
