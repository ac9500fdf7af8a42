export const deletionApi = {};
