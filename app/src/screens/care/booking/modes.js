export const MODE_ICONS = {
  in_person: 'hospital-building',
  virtual: 'video-outline',
  home: 'home-heart',
};
