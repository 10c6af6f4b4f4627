import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DrawnMap } from './DrawnMap';
import { StreetMap } from './StreetMap';

/** Without a Google Maps key, Android's map crashes the app. */
export const hasStreets: boolean =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true;

export const AnyMap = hasStreets ? StreetMap : DrawnMap;
