import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space, typeScale } from '@/theme';
import { fontFor, Label, Txt } from './Txt';

interface Props extends TextInputProps {
  label: string;
  help?: string;
  error?: string | null;
}

export function Field({ label, help, error, style, ...rest }: Props) {
  const { palette, language } = useAppearance();
  const colors = {
    color: palette.ink,
    backgroundColor: palette.inset,
    borderColor: error ? palette.bad : palette.faint,
  };
  const note = error ?? help;
  return (
    <View style={styles.field}>
      <Label>{label}</Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.softInk}
        {...rest}
        style={[styles.input, fontFor(language, 400), colors, style]}
      />
      {note !== undefined && (
        <Txt size="small" ink={error ? 'bad' : 'softInk'} role={error ? 'alert' : undefined}>
          {note}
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
    fontSize: typeScale.body.fontSize,
  },
});
