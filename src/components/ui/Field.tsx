import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';
import { FailureNote } from './FailureNote';
import { Label, Txt, useType } from './Txt';

interface Props extends TextInputProps {
  label: string;
  help?: string;
  error?: string | null;
}

export function Field({ label, help, error = null, style, ...rest }: Props) {
  const { palette } = useAppearance();
  // iOS misplaces typed text that has a line height.
  const type = { ...useType({}), lineHeight: undefined };
  const colors = {
    color: palette.ink,
    backgroundColor: palette.inset,
    borderColor: error ? palette.bad : palette.faint,
  };
  return (
    <View style={styles.field}>
      <Label>{label}</Label>
      <TextInput
        aria-label={label}
        aria-invalid={error !== null}
        accessibilityHint={error ?? help}
        placeholderTextColor={palette.softInk}
        allowFontScaling={false}
        {...rest}
        style={[styles.input, type, colors, style]}
      />
      <FailureNote failure={error} />
      {error === null && help !== undefined && (
        <Txt size="small" ink="softInk">
          {help}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: space.xxl,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.control,
  },
});
