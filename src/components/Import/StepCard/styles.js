import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  viewportContent: { flex: 1 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    backgroundColor: colors.neutralTint,
    borderRadius: radii.pill,
  },
  currentMarker: { backgroundColor: colors.primary },
  completedMarker: { backgroundColor: colors.positiveTint },
  connector: { width: 24, height: 2, backgroundColor: colors.border },
  completedConnector: { backgroundColor: colors.positive },
  phoneButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
