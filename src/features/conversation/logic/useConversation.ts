import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useServices} from '@core/services';
import {LANGUAGES} from '@core/text';

import {type Conversation, createConversationStore} from './conversationStore';

/** A conversation that lasts as long as the screen. Closing it cancels the pending turns. */
export function useConversation(): Conversation {
  const services = useServices();
  const [store] = useState(() => createConversationStore(services));
  useEffect(
    () => () => LANGUAGES.forEach(store.getState().discardPendingTurn),
    [store],
  );
  return useStore(store);
}
