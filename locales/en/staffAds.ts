export const staffAds = {};
