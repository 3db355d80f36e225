export const hours = {
  refusals: {
    jobEnded: 'This job has ended. To change it, delete its settlement first.',
    overlap: 'This overlaps your shift on {{date}}, {{times}}.',
  },
};
