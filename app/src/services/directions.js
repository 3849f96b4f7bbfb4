import { Linking, Platform } from 'react-native';

export const openDirections = ({ apple, geo }) =>
  Linking.openURL(Platform.select({ ios: apple, default: geo }));
