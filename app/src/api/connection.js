import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

/** `linked`: the phone has a network. `reachable`: the server answered the latest request. */
export const useConnection = create(() => ({ linked: true, reachable: true }));

const online = ({ linked, reachable }) => linked && reachable;

export const isOnline = () => online(useConnection.getState());
export const useOnline = () => useConnection(online);

export const onReconnect = listener =>
  useConnection.subscribe((state, before) => online(state) && !online(before) && listener());

export async function watchNetwork() {
  // By default NetInfo probes Google. Our own requests say what we need to know.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const follow = ({ isConnected }) => {
    const linked = isConnected !== false;
    if (linked !== useConnection.getState().linked) {
      useConnection.setState({ linked, reachable: true });
    }
  };
  NetInfo.addEventListener(follow);
  follow(await NetInfo.fetch());
}
