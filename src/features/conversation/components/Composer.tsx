import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet, View} from 'react-native';

import {ModalTopBar, Screen} from '@ui/components';
import type {Language} from '@core/text';

import {DraftField} from './DraftField';
import {PhrasePicker} from './PhrasePicker';
import {ROTATED_STYLE, type Side} from './sides';

interface ComposerProps {
  language: Language;
  side: Side;
  isOpen: boolean;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** A typed or picked turn. It faces its speaker until they type, since the keyboard cannot be rotated. */
export function Composer({
  language,
  side,
  isOpen,
  onSubmit,
  onClose,
}: ComposerProps): ReactElement {
  const {t} = useTranslation();
  const [draft, setDraft] = useState('');
  const [isTyping, setIsTyping] = useState(false);

  const closeComposer = (): void => {
    setIsTyping(false);
    onClose();
  };
  const submitText = (text: string): void => {
    setDraft('');
    closeComposer();
    onSubmit(text);
  };

  return (
    <Modal
      navigationBarTranslucent
      onRequestClose={closeComposer}
      statusBarTranslucent
      visible={isOpen}
    >
      <Screen isScrollable={false}>
        <View
          // Flattening this view when its rotation ends would move the input and drop its focus.
          collapsable={false}
          style={[styles.content, side === 'top' && !isTyping && ROTATED_STYLE]}
          testID="composer"
        >
          <ModalTopBar
            title={t('conversation.compose')}
            onClose={closeComposer}
          />
          <DraftField
            language={language}
            draft={draft}
            onChangeDraft={setDraft}
            onFocus={() => setIsTyping(true)}
            onSubmit={submitText}
          />
          <PhrasePicker language={language} draft={draft} onPick={submitText} />
        </View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
