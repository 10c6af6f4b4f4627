// The web's swipes use pointer events, so the gesture library stays out of its bundle.
export { View as GestureRoot } from 'react-native';
