import {createStyleHook} from '../../theme/createStyleHook';
import {fonts, radii, sizes, spacing} from '../../theme/theme';

export const usePillStyles = createStyleHook(({colors}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.accentControl,
  },
  shrinkable: {flexShrink: 1, maxWidth: 300},
  text: {flexShrink: 1, color: colors.onAccent, fontFamily: fonts.semiBold},
}));
