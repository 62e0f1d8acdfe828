export const isLinked = async () => true;
