import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet, View} from 'react-native';

import {RoundButton, Screen, Text} from '@ui/components';
import {SCREEN_GUTTER, spacing} from '@ui/theme';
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
          <View style={styles.header}>
            <Text
              accessibilityRole="header"
              variant="subheading"
              style={styles.title}
            >
              {t('conversation.compose')}
            </Text>
            <RoundButton
              icon="close"
              label={t('common.close')}
              onPress={closeComposer}
            />
          </View>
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
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: spacing.sm,
    paddingLeft: SCREEN_GUTTER,
  },
  title: {flex: 1},
});
