const LEAVING = ['GO_BACK', 'POP', 'REPLACE'];

/**
 * An urgent alert can open over a form that is still saving. When that form then leaves, this
 * router removes the form itself, and not the alert on top of it.
 */
export const leavingInPlace = router => ({
  getStateForAction(state, action, options) {
    const replaced = state.routes.findLast(route => !route.params?.interrupts);
    const source = action.source ?? (action.type === 'REPLACE' ? replaced.key : undefined);
    const aimed = LEAVING.includes(action.type) ? { ...action, source, target: state.key } : action;
    return router.getStateForAction(state, aimed, options);
  },
});
