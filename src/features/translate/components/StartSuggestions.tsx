import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PhraseSection, useStarterPhrases} from '@features/dictionary';
import {LinkTile, TileGrid} from '@ui/components';
import type {Direction} from '@core/text';

interface StartSuggestionsProps {
  direction: Direction;
  onSelectText: (text: string, direction: Direction) => void;
}

/** The other ways to translate, shown while there is no result. */
export function StartSuggestions({
  direction,
  onSelectText,
}: StartSuggestionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const phrases = useStarterPhrases();

  return (
    <>
      <TileGrid>
        <LinkTile
          illustration="camera-with-flash"
          illustrationBackground="accentSoft"
          title={t('translate.camera')}
          caption={t('translate.cameraHint')}
          onPress={() => navigation.navigate('Camera')}
        />
        <LinkTile
          illustration="studio-microphone"
          title={t('translate.conversation')}
          caption={t('translate.conversationHint')}
          onPress={() => navigation.navigate('Conversation')}
        />
      </TileGrid>
      <PhraseSection
        title={t('translate.starterPhrases')}
        direction={direction}
        phrases={phrases}
        onSelect={({source}) => onSelectText(source, direction)}
      />
    </>
  );
}
