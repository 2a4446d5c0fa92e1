import { createThemedStyles } from '../../design/theme';
import { FONT_FAMILY, RADIUS, SIZE, SPACING } from '../../design/tokens';

export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  pickerText: { flex: 1, paddingVertical: SPACING.xs },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  trailingButton: { marginRight: -SPACING.sm },
}));
