// Expo CLI finds the LAN by probing a public address, unless there are no interfaces to match.
require('node:os').networkInterfaces = () => ({});
