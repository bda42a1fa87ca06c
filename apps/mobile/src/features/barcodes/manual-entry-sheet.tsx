import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeTypedCode, type Scan } from '../../domain/barcodes/scan';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';

interface ManualEntrySheetProps {
  onScan: (scan: Scan) => void;
  onClose: () => void;
  /** The result of the last code. */
  children: ReactNode;
}

/** The field clears and keeps the focus after each code, so that a keyboard-style scanner can read continuously. */
export function ManualEntrySheet({ onScan, onClose, children }: ManualEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const submitCode = (code: string): void => {
    setText('');
    if (code.trim() !== '') onScan(normalizeTypedCode(code));
  };
  return (
    <Sheet title={t('barcodes.typeCode')} onClose={onClose}>
      <TextField
        label={t('prices.code')}
        hint={children ? undefined : t('barcodes.typeCodeHint')}
        value={text}
        onChangeText={setText}
        // A scanner types faster than React renders, so the event's text is more recent than the state.
        onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        accessory={<IconButton icon={CornerDownLeft} label={t('barcodes.lookUp')} onPress={() => submitCode(text)} />}
      />
      {children}
    </Sheet>
  );
}
