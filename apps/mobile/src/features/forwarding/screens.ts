import { ForwardScreen } from './forward-screen';
import { QueueScreen } from './queue/queue-screen';

export const forwardingScreens = { Forward: ForwardScreen, ForwardQueue: QueueScreen };
