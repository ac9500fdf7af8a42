export const stationsApi = {};
