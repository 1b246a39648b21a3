import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  date: { flex: 3 },
  time: { flex: 2 },
});
