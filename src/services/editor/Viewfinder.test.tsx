import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { Viewfinder } from './Viewfinder';

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///picture.jpg', width: 3024, height: 4032 }),
      }));
      return <View testID="camera" {...props} />;
    },
  };
});

it('returns the URI of the picture', async () => {
  const ref = createRef();
  render(<Viewfinder ref={ref} />);

  expect(await ref.current.takePicture()).toEqual({ uri: 'file:///picture.jpg' });
});

it('uses the back camera with the chosen flash mode', () => {
  render(<Viewfinder flashMode="auto" />);

  expect(screen.getByTestId('camera').props).toMatchObject({ facing: 'back', flash: 'auto' });
});

it.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
])('reports %s through %s', (eventName, propName) => {
  const listener = jest.fn();
  render(<Viewfinder {...{ [propName]: listener }} />);

  fireEvent(screen.getByTestId('camera'), eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});
