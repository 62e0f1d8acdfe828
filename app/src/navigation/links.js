import {
  createNavigationContainerRef,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { switchMember } from '../api/session';
import { contributions } from '../registry';

const SCHEME = 'rafiq://';

export const navigationRef = createNavigationContainerRef();

/** Every feature's screens, by name. */
export const allScreens = () => Object.assign({}, ...contributions('screens'));

let waiting;
let linking;

/** The route that a `rafiq://` link names, or undefined. */
function routeOf(link) {
  if (!link.startsWith(SCHEME)) return undefined;
  // The navigator compiles its patterns once for each such object.
  linking ??= {
    screens: Object.fromEntries(
      Object.entries(allScreens()).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
    ),
  };
  return getStateFromPath(link.slice(SCHEME.length), linking)?.routes[0];
}

/**
 * Opens a link's screen, with its path and query as params, and switches to its `memberId`. A link
 * that comes before sign-in waits for it. With `replace`, the screen in view is left behind.
 */
export function openLink(link, { replace, ...extra } = {}) {
  const route = routeOf(link);
  if (!route) return;
  if (!navigationRef.isReady()) {
    waiting = () => openLink(link, extra);
    return;
  }
  const params = { ...route.params, ...extra };
  if (params.memberId) switchMember(params.memberId);
  if (allScreens()[route.name].tab) {
    navigationRef.navigate('Tabs', { screen: route.name, params }, { pop: true });
  } else if (replace) {
    navigationRef.dispatch(StackActions.replace(route.name, params));
  } else {
    navigationRef.navigate(route.name, params);
  }
}

/** Whether a link's screen is the one in view. */
export function isInView(link) {
  const [route, shown] = [
    routeOf(link),
    navigationRef.isReady() && navigationRef.getCurrentRoute(),
  ];
  return (
    Boolean(route && shown) && route.name === shown.name && route.params?.id === shown.params?.id
  );
}

export function openWaitingLink() {
  const open = waiting;
  waiting = undefined;
  open?.();
}

/** Follows links that other apps open. */
export function followLinks() {
  Linking.addEventListener('url', ({ url }) => openLink(url));
  Linking.getInitialURL().then(url => url && openLink(url));
}
