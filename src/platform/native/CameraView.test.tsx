import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { Camera, useCameraDevices, usePhotoOutput } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  useCameraDevices: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const controller = { device: { hasFlash: true }, minZoom: 1, maxZoom: 120, setZoom: jest.fn() };
const nativeCamera = { controller, focusTo: jest.fn() };
const photoOutput = { capturePhotoToFile: jest.fn() };
const props = { ref: createRef(), isActive: true, zoom: 1, onReady: jest.fn(), onError: jest.fn() };

function FakeCamera({ ref }) {
  useImperativeHandle(ref, () => nativeCamera);
  return null;
}

const getNativeProps = () => Camera.mock.lastCall[0];

function startCamera() {
  render(<CameraView {...props} />);
  act(() => getNativeProps().onStarted());
}

beforeEach(() => {
  jest.clearAllMocks();
  Camera.mockImplementation(FakeCamera);
  useCameraDevices.mockReturnValue([]);
  usePhotoOutput.mockReturnValue(photoOutput);
  controller.setZoom.mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

it('asks for JPEG instead of the native format', () => {
  startCamera();

  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
});

it('reports its capabilities once started', () => {
  startCamera();

  expect(props.onReady).toHaveBeenCalledWith({ hasFlash: true, minZoom: 1, maxZoom: 10 });
});

it('captures to a file with the given flash mode', async () => {
  photoOutput.capturePhotoToFile.mockResolvedValue({ filePath: '/tmp/photo.jpg' });
  startCamera();

  expect(await props.ref.current.capturePhoto({ flashMode: 'on' })).toBe('/tmp/photo.jpg');
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'on' }, {});
});

it('ignores a superseded focus request', async () => {
  nativeCamera.focusTo.mockRejectedValue(new Error('OperationCanceledException'));
  startCamera();

  await expect(props.ref.current.focusAt({ x: 10, y: 20 })).resolves.toBeUndefined();
  expect(nativeCamera.focusTo).toHaveBeenCalledWith({ x: 10, y: 20 });
});

it('ignores a superseded zoom request', async () => {
  controller.setZoom.mockRejectedValue(new Error('OperationCanceledException'));
  startCamera();

  await act(async () => screen.rerender(<CameraView {...props} zoom={3} />));

  expect(controller.setZoom).toHaveBeenLastCalledWith(3);
  expect(props.onError).not.toHaveBeenCalled();
});

it('reports a session error', () => {
  const error = new Error('No back camera');
  render(<CameraView {...props} />);

  getNativeProps().onError(error);

  expect(props.onError).toHaveBeenCalledWith(error);
});

describe('on an iPhone with an ultra-wide lens', () => {
  const dualWideDevice = { type: 'dual-wide', zoomLensSwitchFactors: [2] };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    useCameraDevices.mockReturnValue([{ type: 'wide-angle' }, dualWideDevice]);
    startCamera();
  });

  it('starts on the main lens', () => {
    expect(getNativeProps()).toMatchObject({ device: dualWideDevice, zoom: 2 });
  });

  it('offers the ultra-wide lens as zoom 0.5', () => {
    expect(props.onReady).toHaveBeenCalledWith(expect.objectContaining({ minZoom: 0.5 }));
  });

  it("converts the zoom to the device's scale", () => {
    screen.rerender(<CameraView {...props} zoom={0.5} />);

    expect(controller.setZoom).toHaveBeenLastCalledWith(1);
  });
});
