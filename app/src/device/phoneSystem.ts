import { Platform } from 'react-native';

export const phoneSystem: string = Platform.OS;
