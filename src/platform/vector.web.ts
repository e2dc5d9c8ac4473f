// A browser draws plain shapes itself, so Home need not wait for react-native-svg.
export const Svg = 'svg';
export const Path = 'path';
export const Circle = 'circle';
