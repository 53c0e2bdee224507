import { isBlank, messageTextField } from '@jabstep/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ValidationError } from 'yup';
import { useDiscardGuard } from '../../lib/forms';
import { IconButton } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Input } from '../../ui/TextField';

export function Composer({ onSend }: { onSend: (text: string) => void }) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  useDiscardGuard(!isBlank(text));

  function submitText() {
    if (isBlank(text)) return;
    try {
      onSend(messageTextField.validateSync(text));
      setText('');
      setError(undefined);
    } catch (validationError) {
      setError((validationError as ValidationError).message);
    }
  }

  return (
    <>
      <FieldError error={error} />
      <Input
        label="Message"
        placeholder="Message"
        multiline
        value={text}
        onChange={setText}
        error={error}
        style={styles.input}
        trailing={<IconButton icon="send" color="action" label="Send" onPress={submitText} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
