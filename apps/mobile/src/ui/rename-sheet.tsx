import { truncateText } from '@translator-scanner/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet } from './sheet';
import { TextField } from './text-field';

const MAX_NAME_LENGTH = 80;

interface RenameSheetProps {
  initialName: string;
  /** Receives a trimmed, non-empty name. The caller closes the sheet once it is stored. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function RenameSheet({ initialName, onSubmit, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const isEmpty = name.trim() === '';
  const submitName = (): void => {
    if (!isEmpty) onSubmit(name.trim());
  };
  return (
    <Sheet
      title={t('common.rename')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isDisabled={isEmpty} onPress={submitName} />}
    >
      <TextField
        label={t('common.name')}
        value={name}
        onChangeText={(text) => setName(truncateText(text, MAX_NAME_LENGTH))}
        onSubmitEditing={submitName}
        error={isEmpty ? t('common.nameRequired') : undefined}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
