import type { TextFieldProps } from '../../components/forms/TextField';
import { FONT_FAMILY, TYPOGRAPHY } from '../../design/tokens';

/** Makes a `TextField` the main amount of an entry form. */
export const LARGE_NUMBER_INPUT_PROPS = {
  inputMode: 'decimal',
  maxLength: 10,
  selectTextOnFocus: true,
  maxFontSizeMultiplier: 1.4,
  inputStyle: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: TYPOGRAPHY.largeNumber.fontSize,
    textAlign: 'center',
  },
} satisfies Partial<TextFieldProps>;
