import Loaded from '../common/Loaded';
import Conversation from './Conversation';
import { useThread } from './useThread';

/** The active member's conversation of a kind. Other props are Conversation's. */
const Thread = ({ kind, ...rest }) => {
  const { query, thread } = useThread(kind);
  return (
    <Loaded query={query}>
      {() => <Conversation key={thread.id} thread={thread} {...rest} />}
    </Loaded>
  );
};

export default Thread;
