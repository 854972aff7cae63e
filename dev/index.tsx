import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Each root imports modules that fail on the other platform. */
registerRootComponent(
  Platform.OS === 'web'
    ? require('./preview/PreviewRoot').PreviewRoot
    : require('./PhoneRoot').PhoneRoot,
);
