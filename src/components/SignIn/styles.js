import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.navy },
  scroller: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  formArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  form: { width: '100%', maxWidth: 400 },
  formHeader: { marginBottom: spacing.sm },
  forgotPasswordLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
  links: { columnGap: spacing.xl },
  organisationBadge: { maxWidth: '45%' },
  brandPanel: {
    justifyContent: 'space-between',
    gap: spacing.xxl,
    width: '55%',
    paddingHorizontal: 56,
    paddingVertical: 48,
  },
  phoneBanner: {
    gap: spacing.md,
    height: 216,
    padding: spacing.xxl,
    backgroundColor: colors.navy,
  },
  tabletBanner: {
    justifyContent: 'space-between',
    height: 380,
    padding: 48,
    backgroundColor: colors.navy,
  },
  artwork: { aspectRatio: 596 / 404 },
  panelArtwork: { alignSelf: 'center', width: '100%', maxWidth: 596 },
  phoneArtwork: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    width: 216,
  },
  tabletArtwork: {
    position: 'absolute',
    top: 40,
    right: spacing.xxxl,
    width: '52%',
    maxWidth: 440,
  },
  callout: {
    position: 'absolute',
    alignItems: 'center',
    width: 200,
    marginLeft: -100,
  },
  calloutLabel: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
  },
  calloutStem: { width: 1.5, height: 52, backgroundColor: colors.surface },
  calloutDot: {
    width: 8,
    height: 8,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
  },
});
