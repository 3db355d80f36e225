export const device = {
  editor: {
    bold: 'Bold',
    italic: 'Italic',
    heading2: 'Heading',
    paragraph: 'Normal text',
    unorderedList: 'Bulleted list',
    orderedList: 'Numbered list',
    link: 'Link',
    linkAddress: 'Link address',
    linkRule: 'Start with https://, tel: or mailto:, with no spaces.',
    addLink: 'Add link',
  },
};
