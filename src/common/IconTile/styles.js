import { StyleSheet } from 'react-native';
import { radii } from '@/theme';

export default StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
