export {ConversationScreen} from './screens/ConversationScreen';
