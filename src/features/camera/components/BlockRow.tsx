import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PlayButton, VoiceTag} from '@features/audio';
import {
  CopyButton,
  FlatPressable,
  RoundButton,
  Tag,
  Text,
} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  spacing,
  TOUCH_TARGET,
  useIsSingleColumn,
  useTheme,
} from '@ui/theme';
import type {TextBlock} from '@core/api';
import type {RootStackParamList} from '@core/navigation';
import {getDirectionFrom} from '@core/text';

import {BlockBadge} from './BlockBadge';

const BADGE_DIAMETER = 26;
const MAX_BOLD_LENGTH = 60;

/** Translate takes only Chinese and Lao, so a block in another language opens with its translation. */
function selectEditableText({
  sourceLanguage,
  sourceText,
  targetLanguage,
  targetText,
}: TextBlock): RootStackParamList['Correction'] {
  return sourceLanguage === 'zh' || sourceLanguage === 'lo'
    ? {text: sourceText, direction: getDirectionFrom(sourceLanguage)}
    : {text: targetText, direction: getDirectionFrom(targetLanguage)};
}

function BlockTexts({block}: {block: TextBlock}): ReactElement {
  const {t} = useTranslation();
  const {sourceText, targetText, unknownWords} = block;
  return (
    <View style={useStyles().texts}>
      {targetText ? (
        <Text
          variant={targetText.length > MAX_BOLD_LENGTH ? 'body' : 'subheading'}
          testID="block-target"
        >
          {targetText}
        </Text>
      ) : (
        <Tag icon="error" label={t('camera.unsupported')} tone="neutral" />
      )}
      {sourceText !== '' && (
        <Text variant="caption" color="textMuted">
          {sourceText}
        </Text>
      )}
      {targetText !== '' && unknownWords.length > 0 && (
        <Tag
          label={t('translate.unknownWordsShort', {
            words: unknownWords.join(', '),
          })}
          tone="neutral"
        />
      )}
    </View>
  );
}

interface BlockRowProps {
  block: TextBlock;
  isSelected: boolean;
  onPress: () => void;
}

/** A source text and its translation. Selecting the row reveals its other actions. */
export function BlockRow({
  block,
  isSelected,
  onPress,
}: BlockRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {fontScale} = useTheme();
  const isSingleColumn = useIsSingleColumn();
  const utterance = {language: block.targetLanguage, text: block.targetText};
  const editableText = selectEditableText(block);
  const playButton = block.targetText !== '' && (
    <PlayButton utterance={utterance} />
  );

  return (
    <View
      style={[styles.row, isSelected && styles.selectedRow]}
      testID="block-row"
    >
      <View style={styles.line}>
        <FlatPressable
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.pair}
        >
          <BlockBadge
            index={block.index}
            diameter={BADGE_DIAMETER * fontScale}
            isSelected={isSelected}
          />
          <BlockTexts block={block} />
        </FlatPressable>
        {!isSingleColumn && playButton}
      </View>
      {isSelected && editableText.text !== '' && (
        <View style={[styles.line, styles.actions]}>
          <VoiceTag utterance={utterance} />
          <RoundButton
            icon="edit"
            label={t('camera.openInTranslate')}
            variant="soft"
            onPress={() => navigation.navigate('Correction', editableText)}
          />
          <CopyButton
            text={block.targetText || block.sourceText}
            variant="soft"
          />
          {isSingleColumn && playButton}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    borderColor: colors.surface,
    borderRadius: radius.tile,
    borderWidth: BORDER_WIDTH,
    gap: spacing.xs,
    marginHorizontal: -10,
    marginVertical: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  selectedRow: {
    backgroundColor: colors.background,
    borderColor: colors.primary,
  },
  line: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  pair: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: TOUCH_TARGET,
  },
  texts: {flex: 1},
  actions: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
}));
