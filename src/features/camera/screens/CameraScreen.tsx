import {type ReactElement, useState} from 'react';

import {useDefaultDirection} from '@core/i18n';
import {reverseDirection} from '@core/text';

import {CaptureStep} from '../components/CaptureStep';
import {DirectionCard} from '../components/DirectionCard';
import {ReviewStep} from '../components/ReviewStep';
import {usePhoto} from '../logic/usePhoto';

export function CameraScreen(): ReactElement {
  const [direction, setDirection] = useState(useDefaultDirection());
  const photoControl = usePhoto();
  const {photo} = photoControl;
  const directionCard = (
    <DirectionCard
      direction={direction}
      onSwap={() => setDirection(reverseDirection)}
    />
  );

  return photo ? (
    <ReviewStep
      key={photo.path}
      photo={photo}
      photoControl={photoControl}
      direction={direction}
      directionCard={directionCard}
    />
  ) : (
    <CaptureStep photoControl={photoControl} directionCard={directionCard} />
  );
}
