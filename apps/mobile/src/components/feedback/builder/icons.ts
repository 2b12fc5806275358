export const kindIcons = {
  rating: 'star-outline',
  comment: 'chatbubble-outline',
  vote: 'radio-button-on-outline',
} as const;
