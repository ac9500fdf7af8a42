export const feedApi = {};
