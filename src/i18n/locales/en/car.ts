export const car = {
  title: 'Your car',
  artLabel: 'Car art',
  art: { hatchback: 'Hatchback', sedan: 'Sedan', coupe: 'Coupe', wagon: 'Wagon', pickup: 'Pickup', van: 'Van' },
};
