// Jest does not run Metro's SVG transformer, so an imported `.svg` file renders as a view.
export { View as default } from 'react-native';
