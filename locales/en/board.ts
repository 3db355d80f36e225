export const board = {
  towns: {
    search: 'Search towns',
    noMatch: 'No town by that name',
    noMatchHint: 'Check the spelling, or pick the nearest town.',
    credit: 'Town list: GeoNames, CC BY 4.0',
  },
};
