import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, sizes, spacing} from '../../../theme/theme';

export const CHEVRON_SIZE = 16;

/** Each row draws its part of the card's border, because the rows are separate cells of a virtualized list. */
export const useTableStyles = createStyleHook(({colors}) => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  headerCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  textCell: {flex: 1.6},
  numericCell: {flex: 1, justifyContent: 'flex-end'},
  mainFigureCell: {flex: 1.3},
  chevron: {width: CHEVRON_SIZE},
  detail: {width: '47%'},
}));
