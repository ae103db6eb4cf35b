import type {IllustrationName} from '@ui/components';
import type {ColorName} from '@ui/theme';
import type {PhraseTopic} from '@core/dictionary';

export const TOPIC_ARTWORK: Record<PhraseTopic, [IllustrationName, ColorName]> =
  {
    emergency: ['police-car-light', 'dangerSoft'],
    basics: ['waving-hand', 'primarySoft'],
    shopping: ['shopping-bags', 'accentSoft'],
    food: ['steaming-bowl', 'successSoft'],
    transport: ['auto-rickshaw', 'primarySoft'],
    hotel: ['bed', 'accentSoft'],
    medical: ['pill', 'successSoft'],
    border: ['passport-control', 'primarySoft'],
    work: ['construction-worker', 'primarySoft'],
    safety: ['safety-vest', 'accentSoft'],
    business: ['handshake', 'successSoft'],
    services: ['credit-card', 'primarySoft'],
    social: ['clinking-beer-mugs', 'dangerSoft'],
    daily: ['house-with-garden', 'accentSoft'],
    signs: ['placard', 'successSoft'],
  };
