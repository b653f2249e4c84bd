export const syncMessages = {};
