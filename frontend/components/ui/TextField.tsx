import { countCodePoints, limitTextEdit } from '@/utils/text';

import { InputBox, type InputBoxProps } from './InputBox';
import { Column } from './Layout';
import { Text } from './Text';

export type TextFieldProps = InputBoxProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. A multiline field also shows a counter. */
  maxLength?: number;
  error?: string;
  hint?: string;
};

export function TextField({
  label,
  value,
  onChangeText,
  maxLength,
  error,
  hint,
  ...props
}: TextFieldProps) {
  const length = countCodePoints(value);
  const counter = props.multiline && maxLength !== undefined && (
    <Text variant="caption" color={length >= maxLength ? 'warning' : 'textTertiary'} tabular>
      {`${length}/${maxLength}`}
    </Text>
  );
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <InputBox
        label={label}
        value={value}
        onChangeText={(text) => onChangeText(limitTextEdit(value, text, maxLength ?? Infinity))}
        invalid={error !== undefined}
        footer={counter}
        {...props}
      />
      {error !== undefined && (
        <Text variant="caption" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
