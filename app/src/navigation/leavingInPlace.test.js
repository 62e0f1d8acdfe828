import { StackRouter } from '@react-navigation/native';
import { leavingInPlace } from './leavingInPlace';

const routeNames = ['Tabs', 'Form', 'Detail', 'Alert'];
const routes = [
  { key: 'tabs', name: 'Tabs' },
  { key: 'form', name: 'Form' },
  { key: 'alert', name: 'Alert', params: { interrupts: true } },
];
const state = { key: 'stack', index: 2, routeNames, routes, preloadedRoutes: [] };
const options = { routeNames, routeParamList: {}, routeGetIdList: {} };

const after = action =>
  leavingInPlace(StackRouter({}))
    .getStateForAction(state, action, options)
    .routes.map(({ name }) => name);

test('a form that leaves late does not take an urgent alert with it', () => {
  expect(after({ type: 'GO_BACK', source: 'form' })).toEqual(['Tabs', 'Alert']);
  expect(after({ type: 'REPLACE', payload: { name: 'Detail' } })).toEqual([
    'Tabs',
    'Detail',
    'Alert',
  ]);
});

test('the phone’s back button closes the alert', () => {
  expect(after({ type: 'GO_BACK' })).toEqual(['Tabs', 'Form']);
});
